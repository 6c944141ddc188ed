import {
  exportAttendeesContract,
  listAttendeesContract,
  type AttendeeSearch,
  type Event,
  type ResponseOf,
} from "@tamani/domain";
import { useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useSettings } from "@/contexts/settings";
import { useCallablePages } from "../callableHooks";
import { useCsvExport } from "../csvExport";
import { useFocusRefetchOptions } from "./dashboard";

/** About a screenful. */
const MIN_ROW_COUNT = 10;

const selectPage = (page: ResponseOf<typeof listAttendeesContract>) => [page.attendees];

export function useAttendees(eventId: string, search: Omit<AttendeeSearch, "cursor">) {
  const query = useCallablePages(listAttendeesContract, { eventId, ...search }, selectPage, {
    ...useFocusRefetchOptions(),
    gcTime: 0,
  });
  const { data: pages, hasNextPage, fetchStatus, isError, fetchNextPage } = query;
  const attendees = useMemo(() => pages?.flat(), [pages]);

  // The server reads a bounded number of tickets per call, so a match may lie behind empty pages.
  const needsMoreRows = (attendees?.length ?? 0) < MIN_ROW_COUNT || pages?.at(-1)?.length === 0;
  const canFetch = hasNextPage && fetchStatus === "idle" && !isError;
  useEffect(() => {
    if (needsMoreRows && canFetch) void fetchNextPage();
  }, [canFetch, fetchNextPage, needsMoreRows, pages]);

  return { ...query, data: attendees };
}

export function useAttendeeExport({ id, title }: Event) {
  const { t } = useTranslation();
  const { locale } = useSettings();
  const fileTitle = `${t("workspace.tabs.attendees")} ${title}`;
  return useCsvExport(exportAttendeesContract, { eventId: id, locale }, fileTitle);
}
