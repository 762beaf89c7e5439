import type { VesselStatus } from "@boat-rental/core";
import type { Content, Draft, LetterWriters } from "./content";

/** The status in which each letter's news holds. Those that begin with `review_` go to staff, the rest to the owner. */
const VESSEL_STATUS = {
    vessel_submitted: "pending_review",
    vessel_approved: "approved",
    vessel_rejected: "rejected",
    vessel_suspended: "suspended",
    vessel_reinstated: "pending_review",
    review_needed: "pending_review",
    review_overdue: "pending_review",
    review_suspended: "suspended",
} as const satisfies Record<string, VesselStatus>;

export type VesselMailKind = keyof typeof VESSEL_STATUS;

declare module "./outbox" {
    interface LetterParams extends Record<VesselMailKind, { vesselId: string }> {}
}

async function aboutVessel({
    context: { db },
    kind,
    params,
    words,
    recipient,
}: Draft<VesselMailKind>): Promise<Content | null> {
    const { t } = words;
    const { name, status, rejectReason, submittedAt, createdAt, wasBooked } = await db
        .selectFrom("vessels")
        .select(["name", "status", "rejectReason", "submittedAt", "createdAt"])
        .select(({ exists, selectFrom }) =>
            exists(selectFrom("bookings").select("id").where("vesselId", "=", params.vesselId)).as("wasBooked")
        )
        .where("id", "=", params.vesselId)
        .executeTakeFirstOrThrow();
    const forStaff = kind.startsWith("review_");
    if (status !== VESSEL_STATUS[kind] || (forStaff && !recipient?.roles.includes("staff"))) return null;

    const values = { vessel: name, submitted: words.instant((submittedAt ?? createdAt).getTime()) };
    const reason = status === "rejected" || status === "suspended" ? rejectReason : null;
    return {
        subject: t(`vesselMail.${kind}.subject`, values),
        paragraphs: [
            t(`vesselMail.${kind}.body`, values),
            reason && t("mail.reason", { reason }),
            reason && !forStaff && wasBooked ? t("vesselMail.bookings") : null,
        ],
        path: forStaff ? `review-queue/${params.vesselId}` : "my-vessels",
    };
}

export const VESSEL_LETTERS: LetterWriters<VesselMailKind> = {
    vessel_submitted: aboutVessel,
    vessel_approved: aboutVessel,
    vessel_rejected: aboutVessel,
    vessel_suspended: aboutVessel,
    vessel_reinstated: aboutVessel,
    review_needed: aboutVessel,
    review_overdue: aboutVessel,
    review_suspended: aboutVessel,
};
