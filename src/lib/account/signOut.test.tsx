import { createTestRuntime } from "@test/app/renderScreen";
import { buildUser } from "@test/builders";
import { QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook } from "@testing-library/react-native";
import { RuntimeContext } from "@/contexts/runtime";
import { createQueryClient } from "../queryCache";
import { useSignOut } from "./signOut";

test("signing out keeps only the public queries that do not name the member", async () => {
  const member = buildUser();
  const runtime = await createTestRuntime({ member });
  const queryClient = createQueryClient();
  const queries = [
    { queryKey: ["listOrders", {}, member.id], meta: { isPersisted: true } },
    { queryKey: ["live", "eventSecrets/concert"] },
    { queryKey: ["live", "events/concert"], meta: { isPersisted: true } },
  ];
  for (const query of queries) await queryClient.fetchQuery({ ...query, queryFn: () => ({}) });
  const { result } = renderHook(useSignOut, {
    wrapper: ({ children }) => (
      <RuntimeContext value={runtime}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </RuntimeContext>
    ),
  });

  await act(() => result.current.mutateAsync(member.id));
  expect(queryClient.getQueriesData({})).toEqual([[["live", "events/concert"], {}]]);
});
