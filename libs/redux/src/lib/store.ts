import { baseApi, type ApiServices } from "@boat-rental/api";
import {
    combineReducers,
    configureStore,
    type EnhancedStore,
    type Middleware,
    type ThunkDispatch,
    type UnknownAction,
} from "@reduxjs/toolkit";
import { createMigrate, persistReducer, persistStore, type Persistor, type Storage } from "redux-persist";
import autoMergeLevel2 from "redux-persist/lib/stateReconciler/autoMergeLevel2";
import { connectivitySlice } from "./connectivity";
import { deviceSlice, revokeLeftSessions } from "./device";
import { exploreReducer } from "./explore";
import { fleetReducer } from "./fleet";
import { MIGRATIONS, STORED_VERSION } from "./migrations";
import { preferencesSlice } from "./preferences";
import { savedTripsSlice } from "./saved-trips";
import { serverClockSlice } from "./server-clock";
import { endsSession, sessionSlice } from "./session";
import { shareNamesSlice } from "./share-names";
import { unansweredOrdersSlice } from "./unanswered-orders";
import { keepUnfinishedWork, workResumed } from "./unfinished-work";

const combined = combineReducers({
    api: baseApi.reducer,
    session: sessionSlice.reducer,
    device: deviceSlice.reducer,
    preferences: preferencesSlice.reducer,
    connectivity: connectivitySlice.reducer,
    serverClock: serverClockSlice.reducer,
    savedTrips: savedTripsSlice.reducer,
    shareNames: shareNamesSlice.reducer,
    unansweredOrders: unansweredOrdersSlice.reducer,
    explore: exploreReducer,
    fleet: fleetReducer,
});

export type RootState = ReturnType<typeof combined>;
export type AppDispatch = ThunkDispatch<RootState, ApiServices, UnknownAction>;
export type AppStore = Omit<EnhancedStore<RootState>, "dispatch"> & { dispatch: AppDispatch };

const PERSISTED: (keyof RootState)[] = [
    "session",
    "device",
    "preferences",
    "serverClock",
    "savedTrips",
    "shareNames",
    "unansweredOrders",
    "explore",
    "fleet",
];
const PERSONAL: Partial<RootState> = {
    savedTrips: undefined,
    shareNames: undefined,
    unansweredOrders: undefined,
    fleet: undefined,
};
const UNFINISHED_WORK: (keyof RootState)[] = ["shareNames", "unansweredOrders", "fleet"];

function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
    if (workResumed.match(action)) return combined({ ...state, ...action.payload }, action);
    return combined(endsSession(action) ? { ...state, ...PERSONAL } : state, action);
}

/** Also aborts the calls in flight, whose answers belong to the person who left. */
const forgetAnswersWithSession: Middleware = (store) => (next) => (action) => {
    const result = next(action);
    if (endsSession(action)) store.dispatch(baseApi.util.resetApiState());
    return result;
};

export function createAppStore({ storage, ...services }: ApiServices & { storage: Storage }): {
    store: AppStore;
    persistor: Persistor;
} {
    const persistence = {
        key: "a-bordo",
        version: STORED_VERSION,
        migrate: createMigrate(MIGRATIONS),
        // A slice keeps the initial value of a key that the stored one lacks.
        stateReconciler: autoMergeLevel2<RootState>,
        whitelist: PERSISTED,
        storage,
        // On a timeout redux-persist would start empty, then overwrite what was stored.
        timeout: 0,
    };
    const store = configureStore({
        reducer: persistReducer(persistence, rootReducer) as typeof rootReducer,
        middleware: (defaults) =>
            // Uploads and redux-persist put objects in actions that are not plain data.
            defaults({ thunk: { extraArgument: services }, serializableCheck: false, immutableCheck: false }).concat(
                baseApi.middleware,
                keepUnfinishedWork(UNFINISHED_WORK),
                revokeLeftSessions(services),
                forgetAnswersWithSession
            ),
    });
    return { store, persistor: persistStore(store) };
}
