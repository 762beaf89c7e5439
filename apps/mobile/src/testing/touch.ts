import { act, fireEvent, screen } from "@testing-library/react-native";

/** Lets the requests under way be answered, and what they cause be drawn. */
export function settle(waitMs = 100) {
    return act(() => jest.advanceTimersByTimeAsync(waitMs));
}

export async function press(role, name) {
    fireEvent.press(screen.getByRole(role, { name }));
    await settle();
}
