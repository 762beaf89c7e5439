import { createHttpClient } from "@boat-rental/api";
import { SERVER_TIME_HEADER } from "@boat-rental/core";
import { createAppStore, signedIn } from "@boat-rental/redux";
import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render } from "@testing-library/react-native";
import { View } from "react-native";
import { Provider } from "react-redux";
import { AppFrame } from "../components/AppFrame";
import { speak } from "../i18n";
import { signedInRoutes, signedOutRoutes } from "../navigation/routes";

export const NOW = "2027-03-01T09:00:00-03:00";

export const USER = {
    id: "user-1",
    name: "Ana Souza",
    email: "ana@example.com",
    cpf: "52998224725",
    phone: "+5511987654321",
    roles: ["renter"],
};

/** A reply that is not a 200. */
export class Refusal {
    constructor(
        readonly status: number,
        readonly body: object
    ) {}
}

const Stack = createNativeStackNavigator();

/**
 * Renders a screen inside the real store, theme and navigator.
 * `replies` maps "GET /path" to a body, a Refusal, or a function of the request that gives either.
 */
export async function renderScreen(Component, { params = undefined, replies = {}, user = USER, language = "en" } = {}) {
    jest.setSystemTime(new Date(NOW));
    await speak(language);

    const requests = [];
    const http = createHttpClient("", async (config) => {
        const route = `${config.method.toUpperCase()} ${config.url}`;
        const body = typeof config.data === "string" ? JSON.parse(config.data) : config.data;
        const request = { route, body, params: config.params, headers: config.headers };
        requests.push(request);
        const given = replies[route] ?? new Refusal(404, { code: "not_found" });
        const reply = typeof given === "function" ? await given(request) : given;
        const { status, body: data } = reply instanceof Refusal ? reply : { status: 200, body: reply };
        return { status, data, config, headers: { [SERVER_TIME_HEADER]: String(Date.now()) } };
    });
    const storage = { getItem: async () => null, setItem: async () => {}, removeItem: async () => {} };
    const { store } = createAppStore({ http, storage });
    if (user) store.dispatch(signedIn({ token: "token", user }));

    render(
        <Provider store={store}>
            <AppFrame>
                <NavigationContainer>
                    <Stack.Navigator screenOptions={{ headerShown: false }}>
                        <Stack.Screen name="UnderTest" component={Component} initialParams={params} />
                        <Stack.Screen name="Tabs" component={View} />
                        {Object.entries(user ? signedInRoutes : signedOutRoutes).map(([name, { component }]) => (
                            <Stack.Screen key={name} name={name} component={component} />
                        ))}
                    </Stack.Navigator>
                </NavigationContainer>
            </AppFrame>
        </Provider>
    );
    await act(() => jest.advanceTimersByTimeAsync(100));
    return { store, requests };
}
