// The app's types stop at ES2022, since Hermes lacks `toSorted`. These are the later built-ins that it has.
interface ReadonlyArray<T> {
    findLast(predicate: (value: T, index: number) => unknown): T | undefined;
}

interface Array<T> {
    findLast(predicate: (value: T, index: number) => unknown): T | undefined;
}
