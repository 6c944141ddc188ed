import type { EventForm } from "@tamani/domain";
import { useController, type Control } from "react-hook-form";
import { DateTimeField } from "@/components/DateTimeField";
import { useEventCity } from "./form";

interface EventTimeFieldProps {
  control: Control<EventForm>;
  name: "startsAt" | "endsAt" | `ticketTypes.${number}.salesEndAt`;
  label: string;
  suggestedTime?: number | null;
  placeholder?: string;
}

/** A time of the form, in the time zone of the event's city. */
export function EventTimeField({ control, name, ...props }: EventTimeFieldProps) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeField
      value={field.value}
      onChange={field.onChange}
      timeZone={useEventCity(control).timeZone}
      errorCode={fieldState.error?.message}
      {...props}
    />
  );
}
