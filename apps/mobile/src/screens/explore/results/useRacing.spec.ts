import { act, renderHook } from "@testing-library/react-native";
import { useRacing } from "./useRacing";

function startList() {
    const { result } = renderHook(useRacing);
    let offset = 0;
    function move(pointsPerSecond, ms) {
        for (let passed = 0; passed < ms; passed += 20) {
            offset += pointsPerSecond / 50;
            act(() => {
                if (pointsPerSecond !== 0) result.current[1](offset);
                jest.advanceTimersByTime(20);
            });
        }
        return result.current[0];
    }
    return move;
}

test("a reader's pace and a single jump are no race", () => {
    const move = startList();
    expect([move(1500, 1000), move(0, 400), move(200_000, 20), move(0, 100)]).toEqual([false, false, false, false]);
});

test.each([5000, -5000])(
    "a fling of %i points a second is one, through a late frame, until it slows or stops",
    (speed) => {
        const move = startList();
        expect([move(speed, 200), move(0, 100), move(speed, 200), move(speed / 5, 200)]).toEqual([
            true,
            true,
            true,
            false,
        ]);
        expect([move(speed, 200), move(0, 200)]).toEqual([true, false]);
    }
);
