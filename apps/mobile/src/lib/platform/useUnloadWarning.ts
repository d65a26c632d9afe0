/** A phone has no page to reload or close. */
export const useUnloadWarning: (isEnabled: boolean) => void = () => undefined;
