import { SECOND_MS, uploadImageContract } from "@tamani/domain";

const DEFAULT_TIMEOUT_MS = 30 * SECOND_MS;
/** A resized photo of 400 kB takes about a minute on an EDGE connection. */
const UPLOAD_TIMEOUT_MS = 120 * SECOND_MS;

export function getCallTimeoutMs(functionName: string): number {
  return functionName === uploadImageContract.name ? UPLOAD_TIMEOUT_MS : DEFAULT_TIMEOUT_MS;
}

/**
 * The Functions SDK's timeout leaves its request open, and the SDK accepts no abort signal. Android
 * sets no timeout and runs five requests per host, so five stalled calls would block all later ones.
 */
export function abortTimedOutCalls(functionsUrl: string): void {
  const sendRequest = globalThis.fetch;
  const urlPrefix = `${functionsUrl}/`;
  globalThis.fetch = (url, options) => {
    if (typeof url !== "string" || !url.startsWith(urlPrefix)) return sendRequest(url, options);
    const signal = AbortSignal.timeout(getCallTimeoutMs(url.slice(urlPrefix.length)));
    return sendRequest(url, { signal, ...options });
  };
}
