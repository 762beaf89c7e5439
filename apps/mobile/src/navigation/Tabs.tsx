import { createBottomTabNavigator, type BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconName } from "../components/Icon";
import { ProfileTab } from "../screens/account/routes";
import { ExploreTab } from "../screens/explore/routes";
import { MyTripsTab } from "../screens/trips/routes";
import { useAppTheme } from "../theme";
import type { TabParams } from "./types";

const Tab = createBottomTabNavigator<TabParams>();
const BAR_HEIGHT = 60;

function tabOptions(label: string, active: IconName, idle: IconName): BottomTabNavigationOptions {
    return {
        tabBarLabel: label,
        tabBarAccessibilityLabel: label,
        tabBarIcon: ({ focused, color }) => <Icon name={focused ? active : idle} size={26} color={color} />,
    };
}

export function Tabs(): ReactElement {
    const { t } = useTranslation();
    const { colors, fonts } = useAppTheme();
    const insets = useSafeAreaInsets();

    return (
        <Tab.Navigator
            screenOptions={{
                headerShown: false,
                tabBarInactiveTintColor: colors.onSurfaceVariant,
                tabBarLabelPosition: "below-icon",
                tabBarLabelStyle: fonts.labelMedium,
                tabBarStyle: { height: BAR_HEIGHT + insets.bottom, elevation: 0 },
            }}
        >
            <Tab.Screen
                name="Explore"
                component={ExploreTab}
                options={tabOptions(t("tabs.explore"), "compass", "compass-outline")}
            />
            <Tab.Screen
                name="MyTrips"
                component={MyTripsTab}
                options={tabOptions(t("tabs.myTrips"), "ticket", "ticket-outline")}
            />
            <Tab.Screen
                name="Profile"
                component={ProfileTab}
                options={tabOptions(t("tabs.profile"), "account-circle", "account-circle-outline")}
            />
        </Tab.Navigator>
    );
}
