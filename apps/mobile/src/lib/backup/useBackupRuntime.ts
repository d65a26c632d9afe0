export function useBackupRuntime(): void {}
