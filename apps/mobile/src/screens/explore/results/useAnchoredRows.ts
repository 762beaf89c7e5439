import type { FlashListProps, ListRenderItem } from "@shopify/flash-list";
import { useMemo, useState } from "react";

export interface Rows<Item> {
    data: readonly Item[] | undefined;
    keyExtractor: (item: Item) => string;
    renderItem: ListRenderItem<Item>;
}

type AnchoredRows<Item> = Rows<Item | null> & Pick<FlashListProps<Item | null>, "getItemType">;

/**
 * FlashList follows the row in view beyond those that it has drawn only when the number of rows changes, and full pages
 * that are read again keep theirs. So a last row of no height is added whenever the number would stay the same.
 */
export function useAnchoredRows<Item extends object>(rows: Rows<Item>): AnchoredRows<Item> {
    const { data, keyExtractor, renderItem } = rows;
    const [given, setGiven] = useState<{ of: typeof data; data?: readonly (Item | null)[] }>({ of: data, data });
    if (given.of !== data) {
        const isAsLong = data !== undefined && data.length > 0 && data.length === given.data?.length;
        setGiven({ of: data, data: isAsLong ? [...data, null] : data });
    }
    const readers = useMemo<Omit<AnchoredRows<Item>, "data">>(
        () => ({
            keyExtractor: (item) => (item ? keyExtractor(item) : "blank"),
            getItemType: (item) => (item ? "item" : "blank"),
            renderItem: ({ item, ...place }) => item && renderItem({ item, ...place }),
        }),
        [keyExtractor, renderItem]
    );
    return { data: given.data, ...readers };
}
