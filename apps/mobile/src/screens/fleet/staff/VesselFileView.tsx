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
import { lines } from "../lines";
import { ItineraryFacts } from "./ItineraryFacts";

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
        vessel.style && t(`vesselStyle.${vessel.style}`),
        t("vessel.feet", { length: format.decimal(vessel.lengthFt) }),
        t("common.people", { count: vessel.capacity }),
        vessel.cabins && t("cabins", { count: vessel.cabins }),
    ].filter(Boolean);

    return (
        <>
            <Section title={t("wizard.details.title")}>
                <InfoRow
                    icon="sail-boat"
                    title={facts.join(" · ")}
                    detail={lines(
                        format.list(vessel.amenities.map((amenity) => t(`amenity.${amenity}`))),
                        vessel.description
                    )}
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
                    detail={lines(
                        vessel.skipperLicense,
                        vessel.contactPhone && t("review.contactPhone", { phone: formatMobile(vessel.contactPhone) }),
                        vessel.boardingNote
                    )}
                />
            </Section>
            <Section title={t("wizard.documents.title")}>
                {vessel.documents.map((document) => (
                    <Document key={document.id} document={document} />
                ))}
            </Section>
            <Section title={t("wizard.itineraries.title")}>
                {vessel.itineraries.map((itinerary) => (
                    <ItineraryFacts key={itinerary.id} itinerary={itinerary} marina={marina} />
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
            {vessel.history.length > 0 && (
                <Section title={t("review.history")}>
                    {vessel.history.map(({ kind, at, actorName }, index) => (
                        <InfoRow
                            key={index}
                            icon="history"
                            title={t(`review.event.${kind}`)}
                            detail={`${actorName ?? t("review.staff")} · ${format.instant(at)}`}
                        />
                    ))}
                </Section>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    document: { aspectRatio: 4 / 3 },
    photo: { aspectRatio: 3 / 2, borderRadius: radius.panel },
});
