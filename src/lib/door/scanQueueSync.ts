export function useScanQueueSync(): void {}
