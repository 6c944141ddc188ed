import type { DoorAttendee, DoorEvent } from "@tamani/domain";
import SearchX from "lucide-react-native/icons/search-x";
import UserSearch from "lucide-react-native/icons/user-search";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { Fragment, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { Divider } from "@/components/Divider";
import { ErrorNotice } from "@/components/ErrorNotice";
import { Notice } from "@/components/Notice";
import { Pill } from "@/components/Pill";
import { QueryView } from "@/components/QueryView";
import { SearchField } from "@/components/SearchField";
import { Sheet } from "@/components/Sheet";
import { Skeleton } from "@/components/Skeleton";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { RADII, TOUCH_TARGET_SIZE } from "@/constants/layout";
import { useDebouncedValue } from "@/lib/debouncedValue";
import { useDoorSearch } from "@/lib/door/doorQueries";
import { useFormat } from "@/lib/format";
import { useIsOnline } from "@/lib/network";
import type { TicketInput } from "./useScanner";

const MIN_SEARCH_LENGTH = 2;

interface SearchProps {
  event: DoorEvent;
  onSubmit: (input: TicketInput) => void;
}

function AttendeeRow({ attendee, event, onSubmit }: SearchProps & { attendee: DoorAttendee }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { id, qrDigest, ticketTypeName, phoneSuffix, status, usedAt } = attendee;
  const holderName = attendee.holderName || t("common.unnamed");
  return (
    <Row gap="md">
      <Stack gap="xs" isFlexible>
        <Text weight="semibold">{holderName}</Text>
        <Text variant="metadata" color="secondaryText">
          {phoneSuffix ? `${ticketTypeName} · ••\u00a0${phoneSuffix}` : ticketTypeName}
        </Text>
        {status === "used" && usedAt !== null && (
          <Pill
            tone="warning"
            label={t("door.search.usedAt", { time: formatTime(usedAt, event.timeZone, "time") })}
          />
        )}
        {(status === "transferred" || status === "cancelled") && (
          <Pill tone="error" label={t(`wallet.statuses.${status}`)} />
        )}
      </Stack>
      {status === "valid" && (
        <Button
          isCompact
          label={t("door.search.admit")}
          aria-label={t("door.search.admitHolder", { holderName })}
          onPress={() => onSubmit({ code: { kind: "ticketId", value: id }, qrDigest })}
        />
      )}
    </Row>
  );
}

function AttendeeSkeleton() {
  return (
    <Row gap="md">
      <Stack gap="sm" isFlexible>
        <Skeleton width="75%" height={16} />
        <Skeleton width="50%" />
      </Stack>
      <Skeleton width={88} height={TOUCH_TARGET_SIZE} radius={RADII.button} />
    </Row>
  );
}

function SearchResults({ searchText, ...props }: SearchProps & { searchText: string }) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const query = useDoorSearch(props.event.id, searchText);
  const { hasNextPage, isFetching, fetchNextPage, error } = query;

  // The server filters each page, so an empty one does not mean that nobody matches.
  const isStillSearching = query.data?.length === 0 && hasNextPage;
  useEffect(() => {
    if (isStillSearching && !isFetching && !error) void fetchNextPage();
  }, [isStillSearching, isFetching, error, fetchNextPage]);

  // A notice, because a state card does not fit above the keyboard.
  if (error && !isFetching && !query.data?.length)
    return (
      <Notice
        tone="error"
        message={formatError(error)}
        action={{ label: t("common.retry"), onPress: () => query.refetch() }}
      />
    );

  return (
    <QueryView
      query={{ ...query, data: isStillSearching ? undefined : query.data, error: null }}
      skeleton={<AttendeeSkeleton />}
    >
      {(attendees) => (
        <>
          {attendees.length === 0 && (
            <Notice tone="neutral" icon={SearchX} message={t("door.search.empty")} />
          )}
          {attendees.map((attendee, index) => (
            <Fragment key={attendee.id}>
              {index > 0 && <Divider />}
              <AttendeeRow attendee={attendee} {...props} />
            </Fragment>
          ))}
          {query.isFetchNextPageError && <ErrorNotice error={error} />}
          {hasNextPage && (
            <Button
              variant="link"
              label={t("door.search.more")}
              isLoading={isFetching}
              onPress={() => fetchNextPage()}
            />
          )}
        </>
      )}
    </QueryView>
  );
}

function SearchForm(props: SearchProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [typedText, setTypedText] = useState("");
  const searchText = useDebouncedValue(typedText.trim());
  if (!isOnline) return <Notice tone="warning" icon={WifiOff} message={t("door.search.offline")} />;
  return (
    <>
      <SearchField
        label={t("door.search.label")}
        value={typedText}
        onChange={setTypedText}
        autoFocus
      />
      {searchText.length < MIN_SEARCH_LENGTH ? (
        <Notice tone="info" icon={UserSearch} message={t("door.search.hint")} />
      ) : (
        <SearchResults searchText={searchText} {...props} />
      )}
    </>
  );
}

export function SearchSheet({
  isOpen,
  onClose,
  ...props
}: SearchProps & { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t("door.search.title")} isOpen={isOpen} onClose={onClose}>
      <SearchForm {...props} />
    </Sheet>
  );
}
