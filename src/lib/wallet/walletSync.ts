export function useWalletSync(): void {}
