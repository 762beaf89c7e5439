import { useGetMeQuery } from "@boat-rental/api";
import { selectUser, signedOut, useAppDispatch, useAppSelector } from "@boat-rental/redux";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { Button } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { QuietText } from "../../components/QuietText";
import { Screen } from "../../components/Screen";
import type { TabProps } from "../../navigation/types";
import { HelpContact } from "./HelpContact";
import { LanguageChoice } from "./LanguageChoice";
import { MenuRow } from "./MenuRow";
import { UnconfirmedEmailNotice } from "./UnconfirmedEmailNotice";

const MENU = [
    { screen: "MyVessels", icon: "sail-boat", title: "myVessels.title" },
    { screen: "StaffTasks", icon: "format-list-checks", title: "staffTasks.title", staffOnly: true },
    { screen: "BookingSearch", icon: "magnify", title: "bookingSearch.title", staffOnly: true },
    { screen: "ReviewQueue", icon: "clipboard-check-outline", title: "review.title", staffOnly: true },
    { screen: "PersonalData", icon: "account-outline", title: "profile.personalData" },
    { screen: "ChangeEmail", icon: "email-outline", title: "profile.changeEmail" },
    { screen: "ChangePassword", icon: "lock-outline", title: "person.password" },
    { screen: "BankDetails", icon: "bank-outline", title: "bankDetails.title" },
    { screen: "Terms", icon: "file-document-outline", title: "terms.title" },
    { screen: "DeleteData", icon: "delete-outline", title: "deletion.title" },
] as const;

export function ProfileTab({ navigation }: TabProps<"Profile">): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    // Keeps `selectUser` in step with every change made from here.
    useGetMeQuery();
    const user = useAppSelector(selectUser);
    const menu = MENU.filter((item) => !("staffOnly" in item) || user?.roles.includes("staff"));

    return (
        <Screen title={t("tabs.profile")}>
            <View>
                <Text variant="titleLarge">{user?.name}</Text>
                <QuietText>{user?.email}</QuietText>
            </View>
            <UnconfirmedEmailNotice />
            {user?.deletionRequestedAt && <Notice tone="waiting" text={t("deletion.requested")} />}
            <View>
                {menu.map(({ screen, icon, title }) => (
                    <MenuRow key={screen} icon={icon} title={t(title)} onPress={() => navigation.navigate(screen)} />
                ))}
            </View>
            <HelpContact />
            <LanguageChoice />
            <Button icon="logout" label={t("profile.signOut")} onPress={() => dispatch(signedOut())} />
        </Screen>
    );
}
