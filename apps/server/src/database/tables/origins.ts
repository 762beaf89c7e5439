import type { Generated, GeneratedAlways } from "kysely";

export interface OriginTables {
    databaseOrigins: {
        serial: GeneratedAlways<number>;
        place: Generated<string>;
        writtenBy: Generated<string>;
        lostFrom: Date | null;
        lostUntil: Date | null;
    };
    rereading: { afterPaymentId: string | null; nextTurnAt: Date };
}
