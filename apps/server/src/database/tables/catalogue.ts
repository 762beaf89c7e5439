import type { Amenity, Inclusions, Occasion, Season, VesselStatus, VesselStyle, VesselType } from "@boat-rental/core";
import type { ColumnType, Generated } from "kysely";

export interface MarinasTable {
    id: Generated<string>;
    name: string;
    address: string;
    city: string;
    cityKey: string;
    state: string;
    lat: number;
    lng: number;
    placeId: string | null;
    listed: Generated<boolean>;
    createdBy: string | null;
}

export interface PhotosTable {
    id: Generated<string>;
    ownerId: string;
    source: Buffer;
    createdAt: Date;
}

export interface PhotoRenditionsTable {
    photoId: string;
    size: string;
    content: Buffer;
}

export interface VesselsTable {
    id: Generated<string>;
    ownerId: string;
    type: VesselType;
    name: string;
    description: Generated<string>;
    style: VesselStyle | null;
    cabins: number | null;
    contactPhone: string | null;
    boardingNote: Generated<string>;
    lengthFt: number;
    capacity: number;
    amenities: Generated<Amenity[]>;
    photoIds: Generated<string[]>;
    marinaId: string;
    skipperName: string;
    skipperLicense: string;
    status: VesselStatus;
    rejectReason: string | null;
    submittedAt: Date | null;
    reviewedAt: Date | null;
    createdAt: Date;
}

export interface ItinerariesTable {
    id: Generated<string>;
    vesselId: string;
    position: Generated<number>;
    title: string;
    description: Generated<string>;
    stops: Generated<string[]>;
    durationHours: number;
    priceCents: number;
    weekendPriceCents: number | null;
    /** Written as JSON text, since pg would send an array as a PostgreSQL array. */
    seasons: ColumnType<Season[], string | undefined, string>;
    seasonalOnly: Generated<boolean>;
    inclusions: Generated<Inclusions>;
    startTimes: string[];
    occasions: Occasion[];
    active: Generated<boolean>;
}

export interface CatalogueTables {
    marinas: MarinasTable;
    photos: PhotosTable;
    photoRenditions: PhotoRenditionsTable;
    vessels: VesselsTable;
    itineraries: ItinerariesTable;
}
