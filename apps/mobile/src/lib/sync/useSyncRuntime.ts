export function useSyncRuntime(): void {}
