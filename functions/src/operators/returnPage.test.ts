import express from "express";
import { startTestServer } from "@test/functions/operatorHarness";
import { sendReturnPage } from "./returnPage";

async function fetchPage(path, language = "*") {
  const { url } = await startTestServer(express().use(sendReturnPage));
  return (await fetch(url + path, { headers: { "Accept-Language": language } })).text();
}

test("links to the order in the app, whatever the operator appends", async () => {
  expect(await fetchPage("/order123/?txnid=1")).toContain('href="tamani://payment/order123"');
});

test.each([
  ["en-GB,en;q=0.9,fr;q=0.5", "Open Tamani"],
  ["fr-CI", "Ouvrir Tamani"],
  ["pt-GW", "Ouvrir Tamani"],
])("answers the language %s with %j", async (language, label) => {
  expect(await fetchPage("/order123", language)).toContain(label);
});

test("leaves out an order id that is not alphanumeric", async () => {
  const page = await fetchPage("/x'onclick='injected");

  expect(page).toContain('href="tamani://"');
  expect(page).not.toContain("injected");
});
