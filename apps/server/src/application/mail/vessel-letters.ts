import type { VesselStatus } from "@boat-rental/core";
import type { Content, Draft, LetterWriters } from "./content";

/** The first four go to the vessel's owner, and the last two to staff. */
export type VesselMailKind =
    | "vessel_submitted"
    | "vessel_approved"
    | "vessel_rejected"
    | "vessel_suspended"
    | "review_needed"
    | "review_overdue";

declare module "./outbox" {
    interface LetterParams extends Record<VesselMailKind, { vesselId: string }> {}
}

const VESSEL_STATUS: Record<VesselMailKind, VesselStatus> = {
    vessel_submitted: "pending_review",
    vessel_approved: "approved",
    vessel_rejected: "rejected",
    vessel_suspended: "suspended",
    review_needed: "pending_review",
    review_overdue: "pending_review",
};

async function aboutVessel({
    context: { db },
    kind,
    params,
    words,
    recipient,
}: Draft<VesselMailKind>): Promise<Content | null> {
    const { t } = words;
    const { name, status, rejectReason, submittedAt, createdAt } = await db
        .selectFrom("vessels")
        .select(["name", "status", "rejectReason", "submittedAt", "createdAt"])
        .where("id", "=", params.vesselId)
        .executeTakeFirstOrThrow();
    const forStaff = kind.startsWith("review_");
    if (status !== VESSEL_STATUS[kind] || (forStaff && !recipient?.roles.includes("staff"))) return null;

    const values = { vessel: name, submitted: words.instant((submittedAt ?? createdAt).getTime()) };
    const reason = status === "rejected" || status === "suspended" ? rejectReason : null;
    return {
        subject: t(`vesselMail.${kind}.subject`, values),
        paragraphs: [t(`vesselMail.${kind}.body`, values), reason && t("mail.reason", { reason })],
        path: forStaff ? "review-queue" : "my-vessels",
    };
}

export const VESSEL_LETTERS: LetterWriters<VesselMailKind> = {
    vessel_submitted: aboutVessel,
    vessel_approved: aboutVessel,
    vessel_rejected: aboutVessel,
    vessel_suspended: aboutVessel,
    review_needed: aboutVessel,
    review_overdue: aboutVessel,
};
