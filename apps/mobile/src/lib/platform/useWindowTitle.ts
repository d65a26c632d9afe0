/** A phone has no window title. */
export const useWindowTitle: (title: string) => void = () => undefined;
