import { z } from "zod";
import { TIME_ZONES, type Country } from "./countries";

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface City extends Coordinates {
  id: string;
  name: string;
  country: Country;
  timeZone: string;
}

const CITY_ROWS: Omit<City, "timeZone">[] = [
  { id: "abidjan", name: "Abidjan", country: "CI", lat: 5.345, lng: -4.024 },
  { id: "grand-bassam", name: "Grand-Bassam", country: "CI", lat: 5.211, lng: -3.739 },
  { id: "bouake", name: "Bouaké", country: "CI", lat: 7.69, lng: -5.03 },
  { id: "yamoussoukro", name: "Yamoussoukro", country: "CI", lat: 6.827, lng: -5.289 },
  { id: "san-pedro", name: "San-Pédro", country: "CI", lat: 4.748, lng: -6.636 },
  { id: "daloa", name: "Daloa", country: "CI", lat: 6.877, lng: -6.45 },
  { id: "korhogo", name: "Korhogo", country: "CI", lat: 9.458, lng: -5.629 },
  { id: "man", name: "Man", country: "CI", lat: 7.412, lng: -7.554 },
  { id: "dakar", name: "Dakar", country: "SN", lat: 14.693, lng: -17.447 },
  { id: "thies", name: "Thiès", country: "SN", lat: 14.791, lng: -16.926 },
  { id: "saint-louis", name: "Saint-Louis", country: "SN", lat: 16.026, lng: -16.489 },
  { id: "mbour", name: "Mbour", country: "SN", lat: 14.42, lng: -16.964 },
  { id: "touba", name: "Touba", country: "SN", lat: 14.863, lng: -15.876 },
  { id: "kaolack", name: "Kaolack", country: "SN", lat: 14.152, lng: -16.073 },
  { id: "ziguinchor", name: "Ziguinchor", country: "SN", lat: 12.564, lng: -16.264 },
  { id: "cotonou", name: "Cotonou", country: "BJ", lat: 6.367, lng: 2.418 },
  { id: "porto-novo", name: "Porto-Novo", country: "BJ", lat: 6.497, lng: 2.605 },
  { id: "ouidah", name: "Ouidah", country: "BJ", lat: 6.363, lng: 2.085 },
  { id: "abomey", name: "Abomey", country: "BJ", lat: 7.183, lng: 1.991 },
  { id: "parakou", name: "Parakou", country: "BJ", lat: 9.337, lng: 2.63 },
  { id: "ouagadougou", name: "Ouagadougou", country: "BF", lat: 12.371, lng: -1.52 },
  { id: "bobo-dioulasso", name: "Bobo-Dioulasso", country: "BF", lat: 11.178, lng: -4.298 },
  { id: "koudougou", name: "Koudougou", country: "BF", lat: 12.253, lng: -2.363 },
  { id: "bamako", name: "Bamako", country: "ML", lat: 12.639, lng: -8.003 },
  { id: "segou", name: "Ségou", country: "ML", lat: 13.432, lng: -6.216 },
  { id: "sikasso", name: "Sikasso", country: "ML", lat: 11.318, lng: -5.666 },
  { id: "mopti", name: "Mopti", country: "ML", lat: 14.484, lng: -4.183 },
  { id: "kayes", name: "Kayes", country: "ML", lat: 14.447, lng: -11.444 },
  { id: "lome", name: "Lomé", country: "TG", lat: 6.137, lng: 1.212 },
  { id: "kpalime", name: "Kpalimé", country: "TG", lat: 6.9, lng: 0.63 },
  { id: "sokode", name: "Sokodé", country: "TG", lat: 8.983, lng: 1.133 },
  { id: "kara", name: "Kara", country: "TG", lat: 9.551, lng: 1.186 },
  { id: "niamey", name: "Niamey", country: "NE", lat: 13.512, lng: 2.113 },
  { id: "maradi", name: "Maradi", country: "NE", lat: 13.5, lng: 7.102 },
  { id: "zinder", name: "Zinder", country: "NE", lat: 13.807, lng: 8.988 },
  { id: "agadez", name: "Agadez", country: "NE", lat: 16.973, lng: 7.991 },
  { id: "bissau", name: "Bissau", country: "GW", lat: 11.863, lng: -15.598 },
  { id: "bafata", name: "Bafatá", country: "GW", lat: 12.167, lng: -14.662 },
  { id: "gabu", name: "Gabú", country: "GW", lat: 12.28, lng: -14.222 },
];

/** Stored events refer to these ids: add cities, but never rename or remove an id. */
export const CITIES: City[] = CITY_ROWS.map((row) => ({
  ...row,
  timeZone: TIME_ZONES[row.country],
}));

export const cityIdSchema = z.enum(CITIES.map((city) => city.id));

export function getCity(cityId: string): City {
  const city = CITIES.find(({ id }) => id === cityId);
  if (!city) throw new Error(`cityId "${cityId}" is not in CITIES`);
  return city;
}
