import { toNestErrors } from "@hookform/resolvers";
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
import { useEffect } from "react";
import {
  useForm,
  useWatch,
  type Control,
  type Resolver,
  type UseFormReturn,
} from "react-hook-form";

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

function createResolver(stocks: TicketTypeStock[]): Resolver<EventForm> {
  return (values, _context, options) => {
    const { issues } = validateEventForm(values, { now: Date.now(), stocks });
    if (issues.length === 0) return { values, errors: {} };
    const errors = issues.map(({ field, code }) => [field, { type: code, message: code }]);
    return { values: {}, errors: toNestErrors(Object.fromEntries(errors), options) };
  };
}

export function useEventForm(initialForm: EventForm, stocks: TicketTypeStock[]) {
  const form = useForm<EventForm>({ defaultValues: initialForm, resolver: createResolver(stocks) });
  const { subscribe, trigger } = form;
  const { isSubmitted } = form.formState;

  // React Hook Form checks only the changed field again, but a rule can span several.
  useEffect(() => {
    if (!isSubmitted) return;
    void trigger();
    return subscribe({ formState: { values: true }, callback: () => void trigger() });
  }, [isSubmitted, stocks, subscribe, trigger]);

  return form;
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
