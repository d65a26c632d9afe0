export function useWidgetRuntime(): void {}
