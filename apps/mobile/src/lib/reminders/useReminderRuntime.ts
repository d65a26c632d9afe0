export function useReminderRuntime(): void {}
