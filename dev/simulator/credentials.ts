/** Accepted by the simulator only. Wave keys end with the country of the merchant's wallet. */
export const CREDENTIALS = {
  username: "simulator-user",
  password: "simulator-password",
  waveApiKeyPrefix: "wave_simulator_key_",
  waveWebhookSecret: "wave_simulator_webhook_secret",
  mtnCollectionKey: "simulator-collection-key",
  mtnDisbursementKey: "simulator-disbursement-key",
  orangeMerchantKey: "simulator-merchant-key",
  moovEncryptionKey: "0123456789abcdef0123456789abcdef",
};

export const BASIC_AUTHORIZATION = `Basic ${btoa(`${CREDENTIALS.username}:${CREDENTIALS.password}`)}`;
