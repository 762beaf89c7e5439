import type { VesselFile } from "@boat-rental/api";
import { formatCpf, formatMobile } from "@boat-rental/core";
import { selectToken, useAppSelector } from "@boat-rental/redux";
import { Image } from "expo-image";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { InfoRow } from "../../../components/InfoRow";
import { MarinaMap } from "../../../components/map/MarinaMap";
import { Section } from "../../../components/Section";
import { useFormat } from "../../../hooks/useFormat";
import { radius } from "../../../theme";
import { OpenDocumentButton } from "../files/OpenDocumentButton";
import { layout } from "../layout";

const lines = (...parts: (string | null)[]): string => parts.filter(Boolean).join("\n");

function Document({ document }: { document: VesselFile["documents"][number] }): ReactElement {
    const { t } = useTranslation();
    const token = useAppSelector(selectToken);
    const { kind, url, mediaType } = document;
    const name = t(`documentKind.${kind}`);
    const source = useMemo(() => ({ uri: url, headers: { Authorization: `Bearer ${token}` } }), [url, token]);
    const isPdf = mediaType === "application/pdf";

    return (
        <View style={layout.lines}>
            <InfoRow icon="file-document-outline" title={name} detail={isPdf ? "PDF" : "JPEG"}>
                <OpenDocumentButton kind={kind} upload={document} />
            </InfoRow>
            {!isPdf && (
                <Image
                    source={source}
                    accessibilityLabel={name}
                    cachePolicy="none"
                    contentFit="contain"
                    style={styles.document}
                />
            )}
        </View>
    );
}

/** All that the owner submitted. */
export function VesselFileView({ vessel }: { vessel: VesselFile }): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const { owner, marina } = vessel;
    const facts = [
        t(`vesselType.${vessel.type}`),
        t("wizard.details.feet", { feet: format.decimal(vessel.lengthFt) }),
        t("common.people", { count: vessel.capacity }),
    ];

    return (
        <>
            <Section title={t("wizard.details.title")}>
                <InfoRow
                    icon="sail-boat"
                    title={facts.join(" · ")}
                    detail={format.list(vessel.amenities.map((amenity) => t(`amenity.${amenity}`)))}
                />
                <InfoRow
                    icon="account-outline"
                    title={t("review.owner", { name: owner.name })}
                    detail={lines(
                        owner.cpf && `CPF ${formatCpf(owner.cpf)}`,
                        owner.phone && formatMobile(owner.phone),
                        owner.email
                    )}
                />
                <InfoRow
                    icon="ship-wheel"
                    title={t("review.skipper", { name: vessel.skipperName })}
                    detail={vessel.skipperLicense}
                />
            </Section>
            <Section title={t("wizard.documents.title")}>
                {vessel.documents.map((document) => (
                    <Document key={document.id} document={document} />
                ))}
            </Section>
            <Section title={t("wizard.itineraries.title")}>
                {vessel.itineraries.map((itinerary) => (
                    <InfoRow
                        key={itinerary.id}
                        icon="map-marker-path"
                        title={`${itinerary.title} · ${format.money(itinerary.priceCents)}`}
                        detail={lines(
                            format.list(itinerary.occasions.map((occasion) => t(`occasion.${occasion}`))),
                            `${format.hours(itinerary.durationHours)} · ${format.list(itinerary.startTimes)}`,
                            format.list(itinerary.stops),
                            itinerary.description
                        )}
                    />
                ))}
            </Section>
            <Section
                title={t("wizard.marina.title")}
                hint={
                    marina.listed ? undefined : t("review.newMarina", { coordinates: `${marina.lat}, ${marina.lng}` })
                }
            >
                <MarinaMap marina={marina} />
            </Section>
            <Section
                title={t("wizard.photos.title")}
                hint={vessel.photos.length > 0 ? undefined : t("review.noPhotos")}
            >
                {vessel.photos.map(({ id, url }) => (
                    <Image
                        key={id}
                        source={{ uri: url }}
                        accessibilityLabel={vessel.name}
                        contentFit="contain"
                        style={styles.photo}
                    />
                ))}
            </Section>
        </>
    );
}

const styles = StyleSheet.create({
    document: { aspectRatio: 4 / 3 },
    photo: { aspectRatio: 3 / 2, borderRadius: radius.panel },
});
