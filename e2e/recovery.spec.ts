import type { Page } from "@playwright/test";
import { getTickets } from "../functions/src/tickets/ticketDocument";
import { getVisibleText, openApp, pressButton } from "./support/app";
import { publishEvent, serverContext } from "./support/backend";
import { expect, test } from "./support/fixtures";
import { buyTickets } from "./support/purchase";
import { decodeQrCode } from "./support/qrCode";
import { captureState } from "./support/screenshots";
import { createPayerPhone } from "./support/simulator";
import { waitForSmsCode } from "./support/sms";
import { issueTickets, listQrPayloads } from "./support/wallet";

async function requestCode(page: Page, phone: string) {
  await page.getByRole("textbox", { name: "Phone number" }).fill(phone);
  await pressButton(page, "Send me a code");
  await expect(getVisibleText(page, "Enter the code")).toBeVisible();
}

async function submitCode(page: Page, code: string) {
  await page.getByRole("textbox", { name: "8-digit code" }).fill(code);
  await pressButton(page, "Get my tickets");
}

test("a guest recovers tickets and their history on a new phone", async ({ page, openDevice }) => {
  const { event } = await publishEvent();
  const phone = createPayerPhone();
  await buyTickets(page, event, { quantity: 2, phone });
  const [qrPayload] = await listQrPayloads(event);

  const newDevice = await openDevice();
  await openApp(newDevice, "/wallet");
  await pressButton(newDevice, "Recover my tickets by SMS");
  await captureState(newDevice, "claim-recovery");
  await requestCode(newDevice, phone);
  await captureState(newDevice, "claim-code");
  const code = await waitForSmsCode(`+225${phone}`);
  await submitCode(newDevice, code === "00000000" ? "00000001" : "00000000");
  await expect(getVisibleText(newDevice, /This code is wrong/)).toBeVisible();
  await captureState(newDevice, "claim-wrong-code");
  await submitCode(newDevice, `${code.slice(0, 4)} ${code.slice(4)}`);
  await expect(getVisibleText(newDevice, "2 tickets added")).toBeVisible();
  await captureState(newDevice, "claim-success");

  await pressButton(newDevice, "See my tickets");
  await pressButton(newDevice, /Nuit du Zouglou, 2 tickets/);
  await expect.poll(() => decodeQrCode(newDevice)).toBe(qrPayload);
  await pressButton(newDevice, "Back");
  await newDevice.getByRole("radio", { name: "History" }).click();
  await expect(newDevice.getByRole("button", { name: /Nuit du Zouglou.*Paid/ })).toBeVisible();

  await page.goto("/wallet");
  await expect(getVisibleText(page, "No upcoming tickets")).toBeVisible();
});

test("the recipient of a transfer claims the ticket with a new code", async ({ page }) => {
  const { event } = await publishEvent();
  const phone = `+225${createPayerPhone()}`;
  await issueTickets(event, { holderPhone: phone });

  await openApp(page, "/wallet");
  await pressButton(page, "Add tickets");
  await captureState(page, "wallet-add-tickets");
  await pressButton(page, /Receive a ticket, /);
  await expect(page.getByRole("dialog")).toBeHidden();
  await captureState(page, "claim-transfer");
  await page.context().setOffline(true);
  await page.getByRole("textbox", { name: "Phone number" }).fill(phone);
  await pressButton(page, "Send me a code");
  await expect(getVisibleText(page, /can’t be reached/)).toBeVisible();
  await captureState(page, "claim-offline");
  await page.context().setOffline(false);
  await requestCode(page, phone);
  await submitCode(page, await waitForSmsCode(phone));
  await pressButton(page, "See my tickets");
  await expect(page.getByRole("button", { name: /Nuit du Zouglou, 1 ticket/ })).toBeVisible();
});

test("a code whose ticket was withdrawn adds nothing", async ({ page }) => {
  const { event } = await publishEvent();
  const phone = `+225${createPayerPhone()}`;
  const [ticket] = await issueTickets(event, { holderPhone: phone });
  await openApp(page, "/claim/transfer");
  await requestCode(page, phone);
  const code = await waitForSmsCode(phone);

  await getTickets(serverContext.firestore).doc(ticket.id).update({ status: "transferred" });
  await submitCode(page, code);
  await expect(getVisibleText(page, "No tickets to add")).toBeVisible();
  await captureState(page, "claim-no-tickets");
});
