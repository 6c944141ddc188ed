import type { Contract, RequestOf, ResponseOf } from "@tamani/domain";
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseMutationOptions,
} from "@tanstack/react-query";
import { useMemo } from "react";
import type { z } from "zod";
import { useRuntime } from "@/contexts/runtime";
import { useMemberId } from "@/contexts/session";
import { callFunction } from "./callFunction";

type PagedContract = Contract<
  z.ZodType<{ cursor: string | null }>,
  z.ZodType<{ nextCursor: string | null }>
>;

interface QueryOptions {
  staleTime?: number;
  gcTime?: number;
  enabled?: boolean;
  refetchInterval?: number;
  /** Keeps the result readable offline after a restart. Not for personal data or secrets. */
  isPersisted?: boolean;
}

/** The key starts with the contract's name: invalidate with `{ queryKey: [contract.name] }`. */
function useQueryKey(contract: Contract, request: unknown) {
  return [contract.name, request, useMemberId()];
}

export function useCallableQuery<C extends Contract>(
  contract: C,
  request: RequestOf<C>,
  { isPersisted, ...options }: QueryOptions = {},
) {
  const runtime = useRuntime();
  return useQuery({
    queryKey: useQueryKey(contract, request),
    queryFn: () => callFunction(runtime, contract, request),
    meta: { isPersisted },
    ...options,
  });
}

/** Follows a contract's cursor. `selectItems` must be a stable function. */
export function useCallablePages<C extends PagedContract, Item>(
  contract: C,
  request: Omit<RequestOf<C>, "cursor">,
  selectItems: (page: ResponseOf<C>) => Item[],
  { isPersisted, ...options }: QueryOptions = {},
) {
  const runtime = useRuntime();
  const query = useInfiniteQuery({
    queryKey: useQueryKey(contract, request),
    queryFn: ({ pageParam }) =>
      callFunction(runtime, contract, { ...request, cursor: pageParam } as RequestOf<C>),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    meta: { isPersisted },
    ...options,
  });
  const items = useMemo(() => query.data?.pages.flatMap(selectItems), [query.data, selectItems]);
  return { ...query, data: items };
}

export function useCallableMutation<C extends Contract>(
  contract: C,
  options?: UseMutationOptions<ResponseOf<C>, Error, RequestOf<C>>,
) {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: (request) => callFunction(runtime, contract, request),
    ...options,
  });
}
