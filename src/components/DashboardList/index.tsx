import type { LucideIcon } from "lucide-react-native";
import Plus from "lucide-react-native/icons/plus";
import { useMemo, type ComponentProps, type ReactElement } from "react";
import { Button } from "../Button";
import { PagedList } from "../PagedList";
import { StateCard } from "../StateCard";

interface DashboardListProps<Entry> {
  query: ComponentProps<typeof PagedList<Entry>>["query"];
  renderEntry: (entry: Entry) => ReactElement;
  createLabel: string;
  onCreate: () => void;
  emptyState: { icon: LucideIcon; title: string; message: string };
}

/** An organizer's events or competitions, under the button that creates one. */
export function DashboardList<Entry extends { id: string; status: string }>({
  query,
  renderEntry,
  createLabel,
  onCreate,
  emptyState,
}: DashboardListProps<Entry>) {
  // An entry that ends between two calls is on two pages.
  const entries = useMemo(
    () => query.data && [...new Map(query.data.map((entry) => [entry.id, entry])).values()],
    [query.data],
  );
  const createAction = { label: createLabel, icon: Plus, onPress: onCreate };
  return (
    <PagedList
      query={{ ...query, data: entries }}
      header={entries?.length !== 0 && <Button {...createAction} />}
      keyExtractor={(entry) => entry.id}
      getItemType={(entry) => (entry.status === "draft" ? "draft" : "published")}
      renderItem={({ item }) => renderEntry(item)}
      emptyState={<StateCard {...emptyState} action={createAction} />}
    />
  );
}
