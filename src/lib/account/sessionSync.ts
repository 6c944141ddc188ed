export function useSessionSync(): void {}
