import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { space } from "../../theme";
import { Button } from "../Button";
import { InfoRow } from "../InfoRow";
import { useHandOver } from "../../hooks/useHandOver";
import { directionsUrl } from "./directions";
import { PinMap } from "./PinMap";

interface MarinaMapProps {
    marina: { name: string; address: string; city: string; state: string; lat: number; lng: number };
}

/** The name, address and directions always show; the map joins them where it can be drawn. */
export function MarinaMap({ marina }: MarinaMapProps): ReactElement {
    const { t } = useTranslation();
    const open = useHandOver(t("common.noMapsApp"));
    const { name, address, city, state, lat, lng } = marina;

    return (
        <View style={{ gap: space.md }}>
            <PinMap height={160} pins={[{ id: name, title: name, lat, lng }]} />
            <InfoRow icon="anchor" title={name} detail={`${address}\n${city}, ${state}`} />
            <Button icon="directions" label={t("common.directions")} onPress={() => open(directionsUrl(marina))} />
        </View>
    );
}
