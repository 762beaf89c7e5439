import { useListMarinasQuery } from "@boat-rental/api";
import { act } from "@testing-library/react-native";
import { renderScreen } from "../testing/render";
import { quietRefetch } from "./QueryView";

test("a quiet refetch draws nothing until it brings something new", async () => {
    let items = [];
    const draws = [];
    function Marinas() {
        draws.push(useListMarinasQuery(undefined, { selectFromResult: quietRefetch }));
        return null;
    }
    const slowReply = () => new Promise((resolve) => setTimeout(() => resolve({ items }), 50));
    const { requests } = await renderScreen(Marinas, { replies: { "GET /marinas": slowReply } });
    await act(() => jest.advanceTimersByTimeAsync(100));
    expect(draws.map(({ isFetching }) => isFetching)).toEqual([true, false]);
    const { refetch } = draws.at(-1);
    async function drawsOfRefetch() {
        draws.length = 0;
        await act(async () => void refetch());
        await act(() => jest.advanceTimersByTimeAsync(25));
        await act(() => jest.advanceTimersByTimeAsync(100));
        return draws.map(({ currentData }) => currentData);
    }

    expect(await drawsOfRefetch()).toEqual([]);
    expect(requests).toHaveLength(2);
    items = [{ id: "marina-1" }];
    expect(await drawsOfRefetch()).toEqual([{ items }]);
});
