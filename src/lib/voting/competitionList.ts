import { listCompetitionsContract, type CompetitionPeriod, type ResponseOf } from "@tamani/domain";
import { useEffect } from "react";
import { useCallablePages } from "../callableHooks";

/** Enough to fill a screen, so that scrolling requests the next page. */
const MIN_ITEM_COUNT = 5;

const selectItems = (page: ResponseOf<typeof listCompetitionsContract>) => page.competitions;

/** Lists the competitions of a period, and keeps them readable offline. */
export function useCompetitionList(period: CompetitionPeriod) {
  const query = useCallablePages(listCompetitionsContract, { period }, selectItems, {
    isPersisted: true,
  });
  const { data, hasNextPage, fetchStatus, isError, fetchNextPage } = query;

  // A page of open competitions can be short or empty.
  useEffect(() => {
    const isShort = data !== undefined && data.length < MIN_ITEM_COUNT;
    if (isShort && hasNextPage && fetchStatus === "idle" && !isError) void fetchNextPage();
  }, [data, fetchNextPage, fetchStatus, hasNextPage, isError]);

  return query;
}
