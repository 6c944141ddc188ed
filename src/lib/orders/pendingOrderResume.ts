export function usePendingOrderResume(): void {}
