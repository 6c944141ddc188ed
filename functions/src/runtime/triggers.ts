import {
  DomainError,
  envelopeSchema,
  FUNCTIONS_REGION,
  type Contract,
  type RequestOf,
  type ResponseOf,
} from "@tamani/domain";
import type { Response } from "express";
import {
  HttpsError,
  onCall,
  onRequest,
  type CallableOptions,
  type CallableRequest,
  type HttpsOptions,
  type Request,
} from "firebase-functions/https";
import { onSchedule } from "firebase-functions/scheduler";
import type { z } from "zod";
import { createContext, type Context, type Dependencies } from "../context";
import { createCaller, type Caller } from "./caller";
import { createRequestLimiter } from "./requestLimiter";

const JOB_TIMEOUT_SECONDS = 540;

/** High concurrency on few instances, so that concurrent requests can share a commit. */
const HTTP_OPTIONS = {
  region: FUNCTIONS_REGION,
  memory: "512MiB",
  cpu: 1,
  concurrency: 500,
  maxInstances: 4,
} as const;

/** An export page holds thousands of documents in memory, so few may share an instance. */
export const EXPORT_OPTIONS = { concurrency: 4 };

export type Handler<C extends Contract> = (
  context: Context,
  caller: Caller,
  request: RequestOf<C>,
) => Promise<ResponseOf<C>>;

function parseRequest<Schema extends z.ZodType>(schema: Schema, data: unknown): z.output<Schema> {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const fields = result.error.issues.slice(0, 5).map((issue) => issue.path.join("."));
  throw new DomainError("INVALID_REQUEST", { fields: fields.join(", ") });
}

/** Google's front end appends the peer address; earlier entries are supplied by the client. */
function getIpAddress(request: Request): string {
  return request.get("x-forwarded-for")?.split(",").at(-1)?.trim() ?? "unknown";
}

function readEnvelope({ data, auth, rawRequest }: CallableRequest) {
  const { deviceId, userId, request } = parseRequest(envelopeSchema, data);
  if (userId !== null && userId !== auth?.uid) throw new DomainError("SIGN_IN_REQUIRED");
  return { caller: createCaller(userId, deviceId, getIpAddress(rawRequest)), request };
}

/** Dependencies are created on first use, because secrets are not readable while functions load. */
export function createTriggers(createDependencies: () => Dependencies) {
  let context: Context | undefined;
  const getContext = () => (context ??= createContext(createDependencies()));

  return {
    /** Validates and rate-limits the request, and strips fields that the contract does not list. */
    createCallable<C extends Contract>(
      contract: C,
      handler: Handler<C>,
      options?: CallableOptions,
    ) {
      const limitRequest = createRequestLimiter();
      return onCall({ ...HTTP_OPTIONS, ...options }, async (callableRequest) => {
        try {
          const { caller, request } = readEnvelope(callableRequest);
          await limitRequest(caller);
          const parsedRequest = parseRequest<C["request"]>(contract.request, request);
          return contract.response.parse(await handler(getContext(), caller, parsedRequest));
        } catch (error) {
          if (!(error instanceof DomainError)) throw error;
          throw new HttpsError("failed-precondition", error.message, {
            code: error.code,
            details: error.details,
          });
        }
      });
    },

    createEndpoint(
      handler: (context: Context, request: Request, response: Response) => Promise<void> | void,
      options?: HttpsOptions,
    ) {
      return onRequest({ ...HTTP_OPTIONS, ...options }, (request, response) =>
        handler(getContext(), request, response),
      );
    },

    createJob(schedule: string, handler: (context: Context) => Promise<void>) {
      const options = {
        schedule,
        region: FUNCTIONS_REGION,
        memory: "512MiB",
        timeoutSeconds: JOB_TIMEOUT_SECONDS,
      } as const;
      return onSchedule(options, () => handler(getContext()));
    },
  };
}

export type Triggers = ReturnType<typeof createTriggers>;
