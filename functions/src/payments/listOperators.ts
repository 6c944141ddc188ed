import { countrySchema, operatorSchema, type Country, type Operator } from "@tamani/domain";
import type { Context } from "../context";

export async function listOperators({ operators }: Context) {
  const entries = countrySchema.options.map((country) => [
    country,
    operatorSchema.options.filter((operator) => operators[country]?.[operator]),
  ]);
  return { operatorsByCountry: Object.fromEntries(entries) as Record<Country, Operator[]> };
}
