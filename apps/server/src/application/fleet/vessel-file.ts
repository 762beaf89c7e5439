import { DOCUMENT_KINDS, sizeBandOf, type DocumentKind } from "@boat-rental/core";
import { sql, type Selectable } from "kysely";
import type { Database } from "../../database/connection";
import type { VesselsTable } from "../../database/tables/catalogue";
import { notFound } from "../../domain/errors";
import type { Upload, VesselFile } from "../../domain/fleet";
import { photoUrl } from "../../domain/links";
import { IS_OPEN } from "../bookings/filters";
import type { Caller } from "../caller";
import { lockVessel } from "../locks";
import type { Context } from "../context";
import type { Work } from "../transaction";
import { isOwnerOrStaff } from "./access";
import { readHistory } from "./activity";
import { AWAITS_REVIEW } from "./filings";
import { presentDocument, presentPhoto } from "./uploads";

type Filed = "revision" | "awaitsReview" | "owner" | "marina" | "itineraries" | "openTrips";

export interface VesselRecord extends Selectable<VesselsTable>, Pick<VesselFile, Filed> {
    /** Whether staff have been asked to look at it, and not yet reminded. */
    isRequested: boolean;
    documents: { id: string; kind: DocumentKind; mediaType: Upload["mediaType"] }[];
}

async function loadVessel(db: Database, vesselId: string): Promise<VesselRecord> {
    const { rows } = await sql<VesselRecord>`
        select v.*, coalesce(f.revision, 0) as revision, to_json(m) as marina, ${AWAITS_REVIEW} as awaits_review,
            f.remind_at is not null as is_requested,
            (select coalesce(json_agg(json_build_object(
                    'id', id, 'date', date, 'start_time', start_time, 'party_size', party_size) order by starts_at), '[]')
                from bookings where vessel_id = v.id and marina_id = v.marina_id
                    and ${IS_OPEN}) as open_trips,
            json_build_object('id', u.id, 'name', u.name, 'cpf', u.cpf, 'email', u.email, 'phone', u.phone) as owner,
            (select coalesce(json_agg(i order by position), '[]') from itineraries i
                where vessel_id = v.id and active) as itineraries,
            (select coalesce(json_agg(json_build_object('id', d.id, 'kind', kind, 'media_type', media_type)
                    order by array_position(${DOCUMENT_KINDS}::text[], kind)), '[]')
                from vessel_documents join documents d on d.id = document_id where vessel_id = v.id) as documents
        from vessels v
        join marinas m on m.id = v.marina_id
        join users u on u.id = v.owner_id
        left join vessel_filings f on f.vessel_id = v.id
        where v.id = ${vesselId}`.execute(db);
    if (!rows[0]) throw notFound("vessel");
    return rows[0];
}

export async function loadLockedVessel(work: Work, vesselId: string): Promise<VesselRecord> {
    await lockVessel(work, vesselId);
    return loadVessel(work.db, vesselId);
}

export async function readVesselFile({ db, publicUrl }: Context, caller: Caller, id: string): Promise<VesselFile> {
    const vessel = await loadVessel(db, id);
    if (!isOwnerOrStaff(caller, vessel.ownerId)) throw notFound("vessel");
    return {
        ...vessel,
        history: await readHistory(db, vessel, caller.userId),
        sizeBand: sizeBandOf(vessel.lengthFt),
        photoUrls: vessel.photoIds.map((photoId) => photoUrl(publicUrl, photoId, "full")),
        submittedAt: vessel.submittedAt?.toISOString() ?? null,
        reviewedAt: vessel.reviewedAt?.toISOString() ?? null,
        photos: vessel.photoIds.map((photoId) => presentPhoto(publicUrl, photoId)),
        documents: vessel.documents.map(({ id, kind, mediaType }) => ({
            ...presentDocument(publicUrl, id, mediaType),
            kind,
        })),
    };
}
