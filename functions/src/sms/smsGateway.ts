export interface SmsGateway {
  /** Resolves when the gateway accepts the message; rejects otherwise. `phone` is in E.164 form. */
  sendSms(phone: string, text: string): Promise<void>;
}
