// The in-memory backend behind the Firebase doubles. The real one is covered by the e2e tests.
import type { Contract, RequestOf, ResponseOf } from "@tamani/domain";

export const backend = {
  handlers: new Map<string, jest.Mock>(),
  documents: new Map<string, object>(),
  listeners: new Set<() => void>(),
};

export function resetBackend(): void {
  Object.values(backend).forEach((store) => store.clear());
}

/** Answers a callable; throw a `DomainError` to refuse. A callable with no handler never answers. */
export function mockFunction<C extends Contract>(
  contract: C,
  handler: (request: RequestOf<C>) => ResponseOf<C> | Promise<ResponseOf<C>>,
) {
  const mock = jest.fn(async (request) => handler(contract.request.parse(request) as RequestOf<C>));
  backend.handlers.set(contract.name, mock);
  return mock;
}

/** Writes a document, or deletes it when `data` is null, and notifies the listeners. */
export function setDocument(path: string, data: object | null): void {
  if (data) backend.documents.set(path, data);
  else backend.documents.delete(path);
  backend.listeners.forEach((listener) => listener());
}
