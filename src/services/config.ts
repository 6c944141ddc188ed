import { z } from "zod";

const requiredTextSchema = z.string().trim().min(1);

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: requiredTextSchema,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredTextSchema,
  EXPO_PUBLIC_FIREBASE_APP_ID: requiredTextSchema,
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: requiredTextSchema,
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: requiredTextSchema,
  EXPO_PUBLIC_MAPBOX_TOKEN: requiredTextSchema.startsWith("pk."),
  EXPO_PUBLIC_SUPPORT_URL: requiredTextSchema.includes("{message}"),
});

export type Environment = z.infer<typeof environmentSchema>;

/** These values ship in the app bundle, so none of them may be a secret. */
export function parseEnvironment(
  values: Record<keyof Environment, string | undefined>,
): Environment {
  const result = environmentSchema.safeParse(values);
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}
