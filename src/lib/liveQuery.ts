import { DomainError } from "@tamani/domain";
import { skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import {
  collection,
  doc,
  onSnapshot,
  type Firestore,
  type FirestoreError,
  type Unsubscribe,
} from "firebase/firestore";
import { useEffect, useReducer, useState } from "react";
import { z } from "zod";
import { useRuntime } from "@/contexts/runtime";

/** Without it, the server's confirmation of an empty result would raise no snapshot. */
const LISTENER_OPTIONS = { includeMetadataChanges: true };

interface Observer {
  onSnapshot: (snapshot: { value: unknown; isEmpty: boolean; isFromCache: boolean }) => void;
  onError: (error: FirestoreError) => void;
}

type Listen = (firestore: Firestore, path: string, observer: Observer) => Unsubscribe;

interface LiveOptions {
  /** Keeps the result readable offline after a restart. Not for personal data or secrets. */
  isPersisted?: boolean;
}

const listenToDocument: Listen = (firestore, path, observer) =>
  onSnapshot(
    doc(firestore, path),
    LISTENER_OPTIONS,
    (snapshot) =>
      observer.onSnapshot({
        value: snapshot.data() ?? null,
        isEmpty: !snapshot.exists(),
        isFromCache: snapshot.metadata.fromCache,
      }),
    observer.onError,
  );

const listenToCollection: Listen = (firestore, path, observer) =>
  onSnapshot(
    collection(firestore, path),
    LISTENER_OPTIONS,
    (snapshot) =>
      observer.onSnapshot({
        value: snapshot.docs.map((item) => item.data()),
        isEmpty: snapshot.empty,
        isFromCache: snapshot.metadata.fromCache,
      }),
    observer.onError,
  );

export function getLiveQueryKey(path: string | null) {
  return ["live", path];
}

function useListener<T>(
  listen: Listen,
  path: string | null,
  schema: z.ZodType<T>,
  { isPersisted }: LiveOptions,
) {
  const { firestore } = useRuntime().firebase;
  const queryClient = useQueryClient();
  const [error, setError] = useState<Error | null>(null);
  const [attemptCount, refetch] = useReducer((count: number) => count + 1, 0);
  const { data } = useQuery<T>({
    queryKey: getLiveQueryKey(path),
    queryFn: skipToken,
    meta: { isPersisted },
  });

  useEffect(() => {
    if (path === null) return;
    const unsubscribe = listen(firestore, path, {
      onSnapshot({ value, isEmpty, isFromCache }) {
        // The SDK's cache is partial, and it raises an empty snapshot when it cannot connect.
        setError(isFromCache && isEmpty ? new DomainError("NETWORK") : null);
        if (isFromCache) return;
        // Firestore calls this from a timer, where an exception terminates a release build.
        const { success, data, error: cause } = schema.safeParse(value);
        if (success) queryClient.setQueryData(getLiveQueryKey(path), data);
        else setError(new DomainError("INTERNAL", { path }, { cause }));
      },
      onError(cause) {
        setError(
          new DomainError(
            cause.code === "permission-denied" ? "FORBIDDEN" : "NETWORK",
            {},
            { cause },
          ),
        );
      },
    });
    return () => {
      unsubscribe();
      setError(null);
    };
  }, [attemptCount, firestore, listen, path, queryClient, schema]);

  return { data, error, refetch };
}

/** Listens to a document. `data` is null when it does not exist; a null `path` listens to nothing. */
export function useLiveDocument<T>(
  path: string | null,
  schema: z.ZodType<T>,
  options: LiveOptions = {},
) {
  const [documentSchema] = useState(() => schema.nullable());
  return useListener(listenToDocument, path, documentSchema, options);
}

/** Listens to a whole collection, which must be of bounded size. */
export function useLiveCollection<T>(
  path: string | null,
  schema: z.ZodType<T>,
  options: LiveOptions = {},
) {
  const [collectionSchema] = useState(() => z.array(schema));
  return useListener(listenToCollection, path, collectionSchema, options);
}
