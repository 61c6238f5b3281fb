/**
 * The sentences of one area, by message id. Each is a function of its values, and gives a
 * whole sentence or several, never a fragment, so that it can be translated by itself.
 */
export type Wording = Readonly<Record<string, (values: never) => string>>;
