/** The services that exist only on a phone. */
export type PhoneServices = {
  crashReporter: { reportError(error: unknown): void };
};
