import type { AccountTables } from "./accounts";
import type { BookingTables } from "./bookings";
import type { CatalogueTables } from "./catalogue";
import type { FleetTables } from "./fleet";
import type { FollowerTables } from "./followers";
import type { OperationsTables } from "./operations";
import type { OriginTables } from "./origins";
import type { SandboxTables } from "./sandbox";
import type { SearchTables } from "./search";

/** Tables and columns are snake_case in SQL and camelCase here. */
export interface Tables
    extends
        AccountTables,
        BookingTables,
        CatalogueTables,
        FleetTables,
        FollowerTables,
        OperationsTables,
        OriginTables,
        SandboxTables,
        SearchTables {}
