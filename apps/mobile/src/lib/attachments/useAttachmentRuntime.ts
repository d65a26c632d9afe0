export function useAttachmentRuntime(): void {}
