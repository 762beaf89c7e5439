import type { Role, VesselStatus } from "@boat-rental/core";
import type { Context } from "../context";
import type { Wording } from "../wording";
import type { Content } from "./content";
import type { QueuedMail, VesselMail, VesselMailKind } from "./outbox";

const VESSEL_STATUS: Record<VesselMailKind, VesselStatus> = {
    vessel_submitted: "pending_review",
    vessel_approved: "approved",
    vessel_rejected: "rejected",
    vessel_suspended: "suspended",
    review_needed: "pending_review",
    review_overdue: "pending_review",
};

export function isAboutVessel(mail: QueuedMail): mail is QueuedMail & VesselMail {
    return mail.kind in VESSEL_STATUS;
}

export async function aboutVessel(
    { db }: Context,
    { kind, params }: VesselMail,
    words: Wording,
    roles: Role[]
): Promise<Content | null> {
    const { t } = words;
    const { name, status, rejectReason, submittedAt, createdAt } = await db
        .selectFrom("vessels")
        .select(["name", "status", "rejectReason", "submittedAt", "createdAt"])
        .where("id", "=", params.vesselId)
        .executeTakeFirstOrThrow();
    const forStaff = kind.startsWith("review_");
    if (status !== VESSEL_STATUS[kind] || (forStaff && !roles.includes("staff"))) return null;

    const values = { vessel: name, submitted: words.instant((submittedAt ?? createdAt).getTime()) };
    const reason = status === "rejected" || status === "suspended" ? rejectReason : null;
    return {
        subject: t(`vesselMail.${kind}.subject`, values),
        paragraphs: [t(`vesselMail.${kind}.body`, values), reason && t("mail.reason", { reason })],
        path: forStaff ? "review-queue" : "my-vessels",
    };
}
