import { getSimulatorSettings } from "../../dev/simulator/operators";
import { parseConfig } from "./config";

const WAVE = { apiKey: "secret-key", webhookSecret: "secret-webhook" };
const ORANGE = { segment: "ci", clientId: "a", clientSecret: "b", merchantKey: "c" };
const LONG_URL = `https://example.com/${"a".repeat(48)}`;

function buildValues(overrides = {}, operators = { CI: { wave: WAVE } }) {
  return {
    FUNCTIONS_URL: "https://example.com",
    HASH_KEY: "k".repeat(32),
    OPERATORS: JSON.stringify(operators),
    SMS_GATEWAY: '{"url":"https://example.com/sendsms","username":"a","password":"b","sender":"c"}',
    ...overrides,
  };
}

test("accepts settings for every operator and country", () => {
  const operators = getSimulatorSettings("https://example.com");

  expect(parseConfig(buildValues({}, operators)).OPERATORS).toEqual(operators);
});

test("removes the trailing slash of a URL", () => {
  const config = parseConfig(buildValues({ FUNCTIONS_URL: "https://example.com/" }));

  expect(config.FUNCTIONS_URL).toBe("https://example.com");
});

test.each(Object.keys(buildValues()))("names %s when it is not set", (name) => {
  expect(() => parseConfig(buildValues({ [name]: "" }))).toThrow(`${name}: Missing`);
});

test.each([
  [{ SN: { wave: { apiKey: "a" } } }, "OPERATORS.SN.wave.webhookSecret: Missing"],
  [{ CI: { wave: { ...WAVE, baseUrl: "http://example.com" } } }, "baseUrl: Expected an https URL"],
  [{ TG: { moov: {} } }, "OPERATORS.TG.moov.protocol"],
  [{ CI: { wawe: WAVE } }, "wawe"],
  [{ FR: { wave: WAVE } }, "FR"],
  [{}, "OPERATORS: Expected at least one operator"],
])("rejects the operators %j with %j", (operators, message) => {
  expect(() => parseConfig(buildValues({}, operators))).toThrow(message);
});

test("does not quote a secret that is malformed JSON", () => {
  expect(() => parseConfig(buildValues({ OPERATORS: "{apiKey: secret-key}" }))).toThrow(
    /^Invalid configuration\. OPERATORS: Expected JSON$/,
  );
});

test("rejects a functions URL that exceeds Orange's limit", () => {
  const values = buildValues({ FUNCTIONS_URL: LONG_URL }, { CI: { orange: ORANGE } });

  expect(() => parseConfig(values)).toThrow(/FUNCTIONS_URL: .* 120 characters/);
});

test("accepts a long functions URL when Orange is not enabled", () => {
  expect(parseConfig(buildValues({ FUNCTIONS_URL: LONG_URL })).FUNCTIONS_URL).toBe(LONG_URL);
});
