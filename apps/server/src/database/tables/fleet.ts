import type { DocumentKind, VesselEvent } from "@boat-rental/core";
import type { Generated } from "kysely";

export interface DocumentsTable {
    id: Generated<string>;
    ownerId: string;
    mediaType: "application/pdf" | "image/jpeg";
    content: Buffer;
    uploadedAt: Date;
}

export interface VesselDocumentsTable {
    vesselId: string;
    kind: DocumentKind;
    documentId: string;
}

export interface UnattachedUploadsTable {
    id: string;
    serial: Generated<number>;
    ownerId: string;
    kind: "photo" | "document";
    keepUntil: Date;
}

export interface VesselFilingsTable {
    vesselId: string;
    idempotencyKey: string | null;
    revision: number;
    keyedRevision: number | null;
    remindAt: Date | null;
    resumesAs: "approved" | "pending_review" | null;
}

export interface VesselActivityTable {
    vesselId: string;
    id: Generated<number>;
    kind: VesselEvent | "block" | "unblock";
    actorId: string;
    at: Date;
    dates: string[] | null;
}

export interface FleetTables {
    documents: DocumentsTable;
    vesselDocuments: VesselDocumentsTable;
    unattachedUploads: UnattachedUploadsTable;
    vesselFilings: VesselFilingsTable;
    vesselActivity: VesselActivityTable;
}
