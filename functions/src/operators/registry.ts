import { countrySchema, type Country, type Operator } from "@tamani/domain";
import type { OperatorEnvironment } from "./environment";
import { createMoovJsonAdapter } from "./moovJson";
import { createMoovSoapAdapter } from "./moovSoap";
import { createMtnAdapter } from "./mtn";
import type { OperatorAdapter, OperatorRegistry } from "./operator";
import { createOrangeAdapter } from "./orange";
import type { OperatorSettings } from "./settings";
import { createWaveAdapter } from "./wave";

function createCountryAdapters(
  { wave, mtn, orange, moov }: NonNullable<OperatorSettings[Country]>,
  environment: OperatorEnvironment & { country: Country },
) {
  const getEnvironment = (operator: Operator) => ({ ...environment, operator });
  const adapters: Partial<Record<Operator, OperatorAdapter>> = {};
  if (wave) adapters.wave = createWaveAdapter(wave, getEnvironment("wave"));
  if (mtn) adapters.mtn = createMtnAdapter(mtn, getEnvironment("mtn"));
  if (orange) adapters.orange = createOrangeAdapter(orange, getEnvironment("orange"));
  if (moov) {
    adapters.moov =
      moov.protocol === "soap"
        ? createMoovSoapAdapter(moov, getEnvironment("moov"))
        : createMoovJsonAdapter(moov, getEnvironment("moov"));
  }
  return adapters;
}

export function createOperatorRegistry(
  settings: OperatorSettings,
  environment: OperatorEnvironment,
): OperatorRegistry {
  const registry: OperatorRegistry = {};
  for (const country of countrySchema.options) {
    const countrySettings = settings[country];
    if (!countrySettings) continue;
    registry[country] = createCountryAdapters(countrySettings, { ...environment, country });
  }
  return registry;
}
