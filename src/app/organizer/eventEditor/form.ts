import {
  getCity,
  getDistanceKm,
  validateEventForm,
  type City,
  type EventForm,
  type TicketTypeForm,
  type TicketTypeStock,
} from "@tamani/domain";
import { getTimezoneOffset } from "date-fns-tz/getTimezoneOffset";
import { randomUUID } from "expo-crypto";
import { useCallback } from "react";
import { useWatch, type Control, type UseFormReturn } from "react-hook-form";
import { useEditorForm } from "@/lib/editorForm";

/** Gives the map and the date pickers a place until the organizer has chosen one. */
const DEFAULT_CITY_ID = "abidjan";
const MAX_PIN_DISTANCE_KM = 50;

export function createEmptyTicketType(): TicketTypeForm {
  return { id: randomUUID(), name: "", price: "", capacity: "", salesEndAt: null };
}

export function createEmptyForm(): EventForm {
  return {
    coverImageId: null,
    title: "",
    category: null,
    description: "",
    artists: [],
    mode: "in_person",
    cityId: null,
    venue: "",
    address: "",
    position: null,
    onlineUrl: "",
    startsAt: null,
    endsAt: null,
    ticketTypes: [createEmptyTicketType()],
  };
}

export function useEventForm(initialForm: EventForm, stocks: TicketTypeStock[]) {
  const findIssues = useCallback(
    (values: EventForm) => validateEventForm(values, { now: Date.now(), stocks }).issues,
    [stocks],
  );
  return useEditorForm<EventForm>(initialForm, findIssues);
}

export function useEventCity(control: Control<EventForm>): City {
  return getCity(useWatch({ control, name: "cityId" }) ?? DEFAULT_CITY_ID);
}

/** Keeps the times as they read on the screen, and drops a pin that is not in the new city. */
export function changeCity({ getValues, setValue }: UseFormReturn<EventForm>, city: City): void {
  const { cityId, position, ticketTypes } = getValues();
  const options = { shouldDirty: true };
  const previousTimeZone = getCity(cityId ?? DEFAULT_CITY_ID).timeZone;
  const shiftMs = getTimezoneOffset(previousTimeZone) - getTimezoneOffset(city.timeZone);
  const salesEndNames = ticketTypes.map((_, index) => `ticketTypes.${index}.salesEndAt` as const);

  for (const name of ["startsAt", "endsAt", ...salesEndNames] as const) {
    const time = getValues(name);
    if (time !== null) setValue(name, time + shiftMs, options);
  }
  if (position && getDistanceKm(position, city) > MAX_PIN_DISTANCE_KM)
    setValue("position", null, options);
  setValue("cityId", city.id, options);
}
