import type { PhotoShape } from "@boat-rental/core";
import { useLinkProps } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { Pressable, View, type StyleProp, type ViewStyle } from "react-native";
import type { RootParams } from "../../../navigation/types";
import { pressedLook } from "../../../theme";
import type { Offer, Wording } from "../pitch";
import { SaveButton } from "../saved/SaveButton";

export interface TileProps {
    offer: Offer;
    /** Handed down, so that a row has no subscriptions of its own. */
    wording: Wording;
    shape: PhotoShape;
    takesCards: boolean;
    /** Its picture is fetched ahead of the others. */
    isFirst: boolean;
}

interface TileFrameProps {
    offer: Offer;
    wording: Wording;
    style: StyleProp<ViewStyle>;
    heartStyle: StyleProp<ViewStyle>;
    children: ReactNode;
}

/** A link to the boat as it is offered, and beside it the button that saves it. */
export function TileFrame({ offer, wording, style, heartStyle, children }: TileFrameProps): ReactElement {
    const { vessel, itinerary, date, partySize, occasion } = offer;
    const link = useLinkProps<RootParams>({
        screen: "VesselDetail",
        params: { vesselId: vessel.id, itineraryId: itinerary.id, date, partySize, occasion },
    });
    return (
        <View>
            <Pressable {...link} style={({ pressed }) => [style, pressed && pressedLook]}>
                {children}
            </Pressable>
            <SaveButton vessel={vessel} itineraryId={itinerary.id} t={wording.t} onPicture style={heartStyle} />
        </View>
    );
}
