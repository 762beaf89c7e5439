import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { startTransition, type ReactElement, type Ref } from "react";
import { Platform, ScrollView, type ScrollViewProps } from "react-native";
import { PicturesWait } from "../pictures-wait";
import { useAnchoredRows, type Rows } from "./useAnchoredRows";
import { useRacing } from "./useRacing";

/** About one boat beyond each edge. Each that is drawn fetches its picture, at the cost of those in view. */
const CALM = { drawDistance: 200, scrollEventThrottle: 16 };
/** Further ahead and less often, so that one boat's leaving and the next one's coming are a single draw. */
const RACING = { drawDistance: 400, scrollEventThrottle: 60 };

/** A browser draws frames on the script's own thread, so there the next boats are drawn in slices between frames. */
function renderYieldingScroller({ onScroll, ...props }: ScrollViewProps): ReactElement {
    return <ScrollView {...props} onScroll={(event) => startTransition(() => onScroll?.(event))} />;
}

export type BoatListRef<Item> = FlashListRef<Item | null>;

type BoatListProps<Item> = Rows<Item> &
    Omit<FlashListProps<Item | null>, keyof Rows<Item>> & { ref: Ref<BoatListRef<Item>> };

/** A list that, while it is flung, asks for no pictures: they would only delay those where it comes to rest. */
export function BoatList<Item extends object>(props: BoatListProps<Item>): ReactElement {
    const rows = useAnchoredRows(props);
    const [isRacing, onOffset] = useRacing();
    return (
        <PicturesWait value={isRacing}>
            <FlashList
                {...props}
                {...rows}
                {...(isRacing ? RACING : CALM)}
                onScroll={({ nativeEvent }) => onOffset(nativeEvent.contentOffset.y)}
                renderScrollComponent={Platform.OS === "web" ? renderYieldingScroller : undefined}
            />
        </PicturesWait>
    );
}
