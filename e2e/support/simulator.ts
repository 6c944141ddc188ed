import { randomInt } from "node:crypto";
import { getSimulatorUrl } from "../../dev/addresses";
import { SCENARIOS_BY_SUFFIX, type Scenario } from "../../dev/simulator/scenarios";

/** Returns a random Ivorian number whose last digits select `scenario` in the simulator. */
export function createPayerPhone(scenario: Scenario = "success"): string {
  const entry = Object.entries(SCENARIOS_BY_SUFFIX).find(([, name]) => name === scenario);
  return `05${randomInt(1000, 10_000)}${entry?.[0] ?? randomInt(1000, 9000)}`;
}

export async function listDebits(orderId: string): Promise<{ operator: string; amount: number }[]> {
  const debits = await (await fetch(`${getSimulatorUrl()}/control/debits`)).json();
  return debits.filter((debit: { orderId: string }) => debit.orderId === orderId);
}

/** Orange is not sent the payer's number, so no suffix can select its scenario. */
export async function setNextOrangeScenario(scenario: Scenario): Promise<void> {
  await fetch(`${getSimulatorUrl()}/control/next-scenario`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify({ operator: "orange", scenario }),
  });
}

/** Returns false while the simulator has no pending payment for `orderId`. */
export async function approvePayment(orderId: string): Promise<boolean> {
  const url = `${getSimulatorUrl()}/control/payments/${orderId}/approve`;
  return (await fetch(url, { method: "POST" })).ok;
}
