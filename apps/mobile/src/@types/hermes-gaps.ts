// The type check fails here if a setting or a dependency brings back the types of a built-in that Hermes lacks.

// @ts-expect-error: a phone would crash on it.
export type ToSorted = unknown[]["toSorted"];
// @ts-expect-error: a phone would crash on it.
export type FromAsync = ArrayConstructor["fromAsync"];
