import { z } from "zod";

/** Where the functions are deployed and the app calls them. */
export const FUNCTIONS_REGION = "europe-west1";

/** The single declaration of a callable function, shared by the app and the server. */
export interface Contract<
  Request extends z.ZodType = z.ZodType,
  Response extends z.ZodType = z.ZodType,
> {
  name: string;
  request: Request;
  response: Response;
}

export type RequestOf<C extends Contract> = z.output<C["request"]>;
export type ResponseOf<C extends Contract> = z.output<C["response"]>;

export const emptySchema = z.object({});

/** The wire format of every callable request. */
export const envelopeSchema = z.object({
  /** 256 random bits. It is a guest's only credential, so the server stores only its hash. */
  deviceId: z.string().regex(/^[0-9a-f]{64}$/),
  /**
   * The member that the app believes is signed in. The Functions SDK omits the token when it
   * cannot refresh it, which would otherwise turn a member's request into a guest's.
   */
  userId: z.string().max(128).nullable(),
  request: z.unknown(),
});
