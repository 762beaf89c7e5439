import { networkChanged } from "@boat-rental/redux";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { AppState } from "react-native";
import { forwardDeviceSignals } from "./device-signals";

jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));

test("back from the bank's app, the network is read again though its return was never reported", async () => {
    const onAppState = jest.spyOn(AppState, "addEventListener");
    getNetworkStateAsync.mockResolvedValue({ isConnected: true });
    const dispatch = jest.fn();
    forwardDeviceSignals(dispatch);
    await jest.advanceTimersByTimeAsync(0);

    addNetworkStateListener.mock.lastCall[0]({ isConnected: false });
    expect(dispatch).toHaveBeenLastCalledWith(networkChanged({ online: false }));
    onAppState.mock.lastCall[1]("active");
    await jest.advanceTimersByTimeAsync(0);
    expect(dispatch).toHaveBeenLastCalledWith(networkChanged({ online: true }));
});
