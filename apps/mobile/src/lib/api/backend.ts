export type Backend = { serverUrl: string };
