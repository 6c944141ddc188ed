import { z } from "zod";

/** The eight countries that use the West African CFA franc (XOF). */
export const countrySchema = z.enum(["CI", "SN", "BJ", "BF", "ML", "TG", "NE", "GW"]);
export type Country = z.infer<typeof countrySchema>;

export const TIME_ZONES: Record<Country, string> = {
  CI: "Africa/Abidjan",
  SN: "Africa/Dakar",
  BJ: "Africa/Porto-Novo",
  BF: "Africa/Ouagadougou",
  ML: "Africa/Bamako",
  TG: "Africa/Lome",
  NE: "Africa/Niamey",
  GW: "Africa/Bissau",
};
