import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ComponentType } from "react";

export type TabParams = {
    Explore: undefined;
    MyTrips: undefined;
    Profile: undefined;
};

/** Each area's `routes.ts` adds its own screens to this, so that nothing here imports a screen. */
export interface AreaParams {}

export type RootParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & {
    [Name in keyof AreaParams]: AreaParams[Name];
};

export type RouteProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
    BottomTabScreenProps<TabParams, Name>,
    NativeStackScreenProps<RootParams>
>;

interface Route<Name extends keyof RootParams> {
    component: ComponentType<RouteProps<Name>>;
    /** The screen's web address and deep link. Params that are not in it travel in the query, as text. */
    path: string;
    /** How to read the params that are not text. */
    parse?: Record<string, (text: string) => unknown>;
}

/** An area's screens, by name. */
export type Routes<Params> = { [Name in keyof Params & keyof RootParams]: Route<Name> };

declare global {
    namespace ReactNavigation {
        interface RootParamList extends RootParams {}
    }
}
