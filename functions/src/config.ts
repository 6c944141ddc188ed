import { ORDER_ID_LENGTH } from "@tamani/domain";
import { z } from "zod";
import { getCallbackUrl } from "./operators/environment";
import { MAX_ORANGE_URL_LENGTH } from "./operators/orange";
import { httpsUrlSchema, operatorSettingsSchema } from "./operators/settings";
import { kannelSettingsSchema } from "./sms/kannel";

const MIN_HASH_KEY_LENGTH = 32;

const jsonSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    // The parser's own message quotes the text, which is a secret.
    context.addIssue("Expected JSON");
    return z.NEVER;
  }
});

function isOrangeUrlValid(functionsUrl: string): boolean {
  const orderId = "0".repeat(ORDER_ID_LENGTH);
  const url = getCallbackUrl({ functionsUrl, operator: "orange", country: "CI" }, orderId);
  return url.length <= MAX_ORANGE_URL_LENGTH;
}

const configSchema = z
  .object({
    FUNCTIONS_URL: httpsUrlSchema,
    HASH_KEY: z.string().min(MIN_HASH_KEY_LENGTH),
    OPERATORS: jsonSchema.pipe(operatorSettingsSchema),
    SMS_GATEWAY: jsonSchema.pipe(kannelSettingsSchema),
  })
  .refine(
    ({ FUNCTIONS_URL, OPERATORS }) =>
      isOrangeUrlValid(FUNCTIONS_URL) || !Object.values(OPERATORS).some(({ orange }) => orange),
    {
      path: ["FUNCTIONS_URL"],
      error: `Too long: Orange limits the callback URL to ${MAX_ORANGE_URL_LENGTH} characters`,
      when: ({ issues }) => issues.length === 0,
    },
  );

/** Throws an error that names each missing or invalid value, and quotes none of them. */
export function parseConfig(values: Record<keyof z.input<typeof configSchema>, string>) {
  // Firebase returns an empty string for a parameter or secret that is not set.
  const definedValues = Object.fromEntries(Object.entries(values).filter(([, value]) => value));
  const result = configSchema.safeParse(definedValues, {
    error: ({ input }) => (input === undefined ? "Missing" : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path.join(".")}: ${message}`);
  throw new Error(`Invalid configuration. ${problems.join("; ")}`);
}
