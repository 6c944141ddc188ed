import { createHash } from "node:crypto";
import type { Operator } from "@tamani/domain";

const FIRST_NAMES = `Aïcha Adjoa Affoué Aminata Aya Christelle Fatoumata Mariam Prisca Salimata
  Abdoulaye Arnaud Éric Ibrahim Jean-Marc Kouadio Sékou Serge Souleymane Yao`.split(/\s+/);
const LAST_NAMES = `Aka Bamba Coulibaly Diabaté Diomandé Gnahoré Konan Koné Kouamé Kouassi N’Dri
  N’Guessan Ouattara Soro Touré Traoré Yapi Zadi`.split(/\s+/);

/** An entry is repeated to give it more weight. */
const QUANTITIES = [1, 1, 2, 2, 2, 2, 3, 4, 5];
const OPERATORS: Operator[] = [
  "wave",
  "wave",
  "wave",
  "wave",
  "orange",
  "orange",
  "orange",
  "mtn",
  "mtn",
  "moov",
];
const PHONE_PREFIXES: Record<Operator, string> = {
  wave: "07",
  orange: "07",
  mtn: "05",
  moov: "01",
};

/** Returns a fictional Ivorian buyer, the same one for the same `key`. */
export function createBuyer(key: string) {
  const digest = createHash("sha256").update(key).digest();
  const pickValue = <T>(values: T[], byteIndex: number) =>
    values[digest.readUInt8(byteIndex) % values.length] as T;
  const operator = pickValue(OPERATORS, 0);
  const subscriberNumber = 40_000_000 + (digest.readUInt32BE(4) % 10_000_000);
  return {
    holderName: `${pickValue(FIRST_NAMES, 1)} ${pickValue(LAST_NAMES, 2)}`,
    quantity: pickValue(QUANTITIES, 3),
    operator,
    payerPhone: `+225${PHONE_PREFIXES[operator]}${subscriberNumber}`,
  };
}

export type Buyer = ReturnType<typeof createBuyer>;
