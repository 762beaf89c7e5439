import { baseApi } from "@boat-rental/api";
import { networkChanged, type AppDispatch } from "@boat-rental/redux";
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { AppState } from "react-native";

/** Tells the store when the network comes and goes, and when the app returns to the front. */
export function forwardDeviceSignals(dispatch: AppDispatch): void {
    const report = ({ isConnected }: NetworkState): void => {
        dispatch(networkChanged({ online: isConnected !== false }));
    };
    const reread = (): void => void getNetworkStateAsync().then(report);
    reread();

    addNetworkStateListener(report);
    AppState.addEventListener("change", (state) => {
        const { onFocus, onFocusLost } = baseApi.internalActions;
        dispatch(state === "active" ? onFocus() : onFocusLost());
        // In the background, Android may report the network's loss and never its return.
        if (state === "active") reread();
    });
}
