/** Tells the app that the server has changes. A message carries no data and only triggers a sync. */
export type PushChannel = {
  register(): Promise<void>;
  /** Returns a function that unsubscribes. */
  subscribe(handler: () => void): () => void;
};
