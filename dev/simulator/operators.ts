import type { Country } from "@tamani/domain";
import type { OperatorEnvironment } from "../../functions/src/operators/environment";
import type { OperatorRegistry } from "../../functions/src/operators/operator";
import { createOperatorRegistry } from "../../functions/src/operators/registry";
import type { OperatorSettings } from "../../functions/src/operators/settings";
import { createKannelGateway } from "../../functions/src/sms/kannel";
import { CREDENTIALS } from "./credentials";

const { username, password } = CREDENTIALS;

/** High enough that only the simulator's own `isThrottling` limits status queries. */
const UNLIMITED_QUERIES_PER_SECOND = 100_000;

export function getSimulatorSettings(simulatorUrl: string) {
  const getWave = (country: Country) => ({
    baseUrl: `${simulatorUrl}/wave`,
    apiKey: CREDENTIALS.waveApiKeyPrefix + country,
    webhookSecret: CREDENTIALS.waveWebhookSecret,
  });
  const mtnUser = { apiUser: username, apiKey: password };
  const getMtn = (targetEnvironment: string) => ({
    baseUrl: `${simulatorUrl}/mtn`,
    targetEnvironment,
    collection: { ...mtnUser, subscriptionKey: CREDENTIALS.mtnCollectionKey },
    disbursement: { ...mtnUser, subscriptionKey: CREDENTIALS.mtnDisbursementKey },
    statusQueriesPerSecond: UNLIMITED_QUERIES_PER_SECOND,
  });
  const getOrange = (segment: string) => ({
    baseUrl: `${simulatorUrl}/orange`,
    segment,
    clientId: username,
    clientSecret: password,
    merchantKey: CREDENTIALS.orangeMerchantKey,
  });
  const moovSoap = {
    protocol: "soap",
    url: `${simulatorUrl}/moov/com.tlc.merchant.api/UssdPush`,
    username,
    password,
    encryptionKey: CREDENTIALS.moovEncryptionKey,
    contentType: "application/xml",
  } as const;
  const moovJson = {
    protocol: "json",
    pushUrl: `${simulatorUrl}/moov/apiaccess/Deduction`,
    statusUrl: `${simulatorUrl}/moov/apiaccess/SearchTransactionByExtID`,
    username,
    password,
    statusCommand: "process-check-transaction",
    hasCallingCode: true,
  } as const;
  return {
    CI: {
      wave: getWave("CI"),
      mtn: getMtn("mtnivorycoast"),
      orange: getOrange("ci"),
      moov: moovJson,
    },
    SN: { wave: getWave("SN"), orange: getOrange("sn") },
    BJ: { mtn: getMtn("mtnbenin"), moov: moovSoap },
    BF: { wave: getWave("BF"), orange: getOrange("bf"), moov: moovJson },
    ML: { wave: getWave("ML"), orange: getOrange("ml"), moov: moovJson },
    TG: { moov: moovJson },
    NE: { wave: getWave("NE"), moov: moovJson },
    GW: { orange: getOrange("gw") },
  } satisfies OperatorSettings;
}

/** Returns the production adapters, with the simulator's addresses and credentials. */
export function createSimulatorOperators({
  simulatorUrl,
  ...environment
}: OperatorEnvironment & { simulatorUrl: string }): OperatorRegistry {
  return createOperatorRegistry(getSimulatorSettings(simulatorUrl), environment);
}

export function createSimulatorSmsGateway(simulatorUrl: string) {
  const url = `${simulatorUrl}/sms/cgi-bin/sendsms`;
  return createKannelGateway({ url, username, password, sender: "Tamani" });
}
