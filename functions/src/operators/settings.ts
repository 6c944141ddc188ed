import { z } from "zod";
import { countrySchema } from "@tamani/domain";

export const credentialSchema = z.string().trim().min(1);

/** Requests carry credentials, so plain HTTP is refused. */
export const httpsUrlSchema = z
  .url({
    protocol: /^https$/,
    error: ({ code }) => (code === "invalid_format" ? "Expected an https URL" : undefined),
  })
  .overwrite((url) => url.replace(/\/+$/, ""));

const waveSettingsSchema = z.strictObject({
  baseUrl: httpsUrlSchema.default("https://api.wave.com"),
  apiKey: credentialSchema,
  webhookSecret: credentialSchema,
  /** Required when the API key was created with request signing. */
  requestSigningSecret: credentialSchema.optional(),
});
export type WaveSettings = z.infer<typeof waveSettingsSchema>;

const mtnProductSchema = z.strictObject({
  subscriptionKey: credentialSchema,
  apiUser: credentialSchema,
  apiKey: credentialSchema,
});

const mtnSettingsSchema = z.strictObject({
  baseUrl: httpsUrlSchema,
  targetEnvironment: credentialSchema,
  collection: mtnProductSchema,
  disbursement: mtnProductSchema,
  statusQueriesPerSecond: z.int().positive().default(10),
});
export type MtnSettings = z.infer<typeof mtnSettingsSchema>;

const orangeSettingsSchema = z.strictObject({
  baseUrl: httpsUrlSchema.default("https://api.orange.com"),
  /** The country segment of the API path, or "dev" for the sandbox. */
  segment: z.string().regex(/^[a-z]+$/),
  clientId: credentialSchema,
  clientSecret: credentialSchema,
  merchantKey: credentialSchema,
});
export type OrangeSettings = z.infer<typeof orangeSettingsSchema>;

const moovAccountSchema = z.strictObject({
  username: credentialSchema,
  password: credentialSchema,
});

const moovSoapSettingsSchema = moovAccountSchema.extend({
  protocol: z.literal("soap"),
  url: httpsUrlSchema,
  encryptionKey: z.string().regex(/^[ -~]{32}$/, "Expected 32 ASCII characters"),
  contentType: z.enum(["application/xml", "application/soap+xml"]).default("application/xml"),
});
export type MoovSoapSettings = z.infer<typeof moovSoapSettingsSchema>;

const moovJsonSettingsSchema = moovAccountSchema.extend({
  protocol: z.literal("json"),
  pushUrl: httpsUrlSchema,
  statusUrl: httpsUrlSchema,
  statusCommand: credentialSchema.default("process-check-transaction"),
  hasCallingCode: z.boolean().default(true),
});
export type MoovJsonSettings = z.infer<typeof moovJsonSettingsSchema>;

/** An operator is enabled in a country by having settings there. */
export const operatorSettingsSchema = z
  .partialRecord(
    countrySchema,
    z.strictObject({
      wave: waveSettingsSchema.optional(),
      mtn: mtnSettingsSchema.optional(),
      orange: orangeSettingsSchema.optional(),
      moov: z
        .discriminatedUnion("protocol", [moovSoapSettingsSchema, moovJsonSettingsSchema])
        .optional(),
    }),
  )
  .refine((settings) => Object.values(settings).flatMap(Object.keys).length > 0, {
    error: "Expected at least one operator",
  });
export type OperatorSettings = z.infer<typeof operatorSettingsSchema>;
