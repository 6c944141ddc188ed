import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { Field } from "@/components/Field";
import { OptionRow } from "@/components/OptionRow";
import { QueryView } from "@/components/QueryView";
import { SelectButton } from "@/components/SelectButton";
import { Sheet } from "@/components/Sheet";
import { RowSkeletons } from "@/components/Skeleton";
import { Stack } from "@/components/Stack";
import { useEvent } from "@/lib/event";
import { useFormat } from "@/lib/format";
import { useOrganizerEvents } from "@/lib/workspace/dashboard";

interface LinkedEventFieldProps {
  value: string | null;
  onChange: (eventId: string | null) => void;
}

function EventOptions({ value, onChange }: LinkedEventFieldProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const query = useOrganizerEvents();
  return (
    <Stack role="radiogroup" gap="none">
      <OptionRow
        label={t("competitionEditing.linkedEvent.none")}
        isSelected={value === null}
        onPress={() => onChange(null)}
      />
      <QueryView query={query} skeleton={<RowSkeletons rowCount={2} />}>
        {(entries) =>
          entries.map(
            (entry) =>
              entry.status !== "draft" &&
              entry.status !== "cancelled" && (
                <OptionRow
                  key={entry.id}
                  label={entry.title}
                  detail={formatTime(entry.startsAt, entry.timeZone, "dateWithYear")}
                  isSelected={entry.id === value}
                  onPress={() => onChange(entry.id)}
                />
              ),
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <Button
          variant="link"
          label={t("competitionEditing.linkedEvent.loadMore")}
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Stack>
  );
}

function SelectedEventButton({
  eventId,
  ...props
}: {
  eventId: string;
  label: string;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  return <SelectButton text={useEvent(eventId).data?.title ?? t("common.loading")} {...props} />;
}

/** One of the organizer's own events, or none. */
export function LinkedEventField({ value, onChange }: LinkedEventFieldProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t("competitionEditing.fields.eventId");
  const buttonProps = { label, onPress: () => setIsOpen(true) };

  function selectEvent(eventId: string | null) {
    onChange(eventId);
    setIsOpen(false);
  }

  return (
    <Field label={label} hint={t("competitionEditing.linkedEvent.hint")}>
      {value === null ? (
        <SelectButton isEmpty text={t("competitionEditing.linkedEvent.none")} {...buttonProps} />
      ) : (
        <SelectedEventButton eventId={value} {...buttonProps} />
      )}
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <EventOptions value={value} onChange={selectEvent} />
      </Sheet>
    </Field>
  );
}
