/**
 * The sentences of one area, by message id. One that needs values is a function of them. Each is a
 * whole sentence or several, never a fragment, so that it can be translated by itself.
 */
export type Wording = Readonly<Record<string, string | ((values: never) => string)>>;
