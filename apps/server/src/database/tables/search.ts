/** Written by triggers only. */
export interface CatalogueChangesTable {
    subjectId: string;
    part: string;
    source: "listing" | "date" | "everything";
    writtenBy: string;
}

export interface SearchTables {
    catalogueChanges: CatalogueChangesTable;
}
