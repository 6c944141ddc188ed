import { Router, urlencoded } from "express";
import { formatAmountXof, operatorSchema, type Operator } from "@tamani/domain";
import { actionSchema, nextScenarioSchema } from "./control";
import type { SmsMessage } from "./kannel";
import { escapeHtml, renderLayout } from "./layout";
import type { Ledger, Payment } from "./ledger";
import { getPublicUrl } from "./pageUrls";
import { SCENARIOS_BY_SUFFIX, scenarioSchema } from "./scenarios";

const MAX_LISTED_ITEMS = 20;

const OPERATOR_NAMES: Record<Operator, string> = {
  wave: "Wave",
  mtn: "MTN MoMo",
  orange: "Orange Money",
  moov: "Moov Money",
};

const formatLabel = (identifier: string) => identifier.replaceAll("_", " ");

function getReturnUrl({ returnUrls, state }: Payment): string | undefined {
  return returnUrls && getPublicUrl(returnUrls[state === "succeeded" ? "success" : "failure"]);
}

function renderPayment(payment: Payment, actionPath: "/pay" | "/prompts"): string {
  const { id, operator, amount, state, payerPhone, orderId, scenario } = payment;
  const details = [payerPhone, orderId, formatLabel(scenario)].filter(Boolean).join(" · ");
  const form = `<form method="post">
    <button class="primary" formaction="${actionPath}/${id}/approve">Approve</button>
    <button formaction="${actionPath}/${id}/decline">Decline</button></form>`;
  return `<div class="row"><span class="operator ${operator}">${OPERATOR_NAMES[operator]}</span>
    <b>${formatAmountXof(amount, "en")}</b><span class="state ${state}">${formatLabel(state)}</span></div>
    <small>${escapeHtml(details)}</small>${state === "pending" ? form : ""}`;
}

function renderList(title: string, items: string[], emptyText: string): string {
  const cards = items.toReversed().map((item) => `<article>${item}</article>`);
  return `<section><h2>${title}</h2>${cards.join("") || `<p>${emptyText}</p>`}</section>`;
}

function renderSelect(name: string, values: readonly string[]): string {
  const options = values.map((value) => `<option value="${value}">${formatLabel(value)}</option>`);
  return `<select name="${name}" aria-label="${name}">${options.join("")}</select>`;
}

function renderDashboard(payments: Payment[], messages: SmsMessage[]): string {
  const prompts = payments
    .slice(-MAX_LISTED_ITEMS)
    .map((payment) => renderPayment(payment, "/prompts"));
  const texts = messages
    .slice(-MAX_LISTED_ITEMS)
    .map(({ to, text }) => `<b>${escapeHtml(to)}</b><span>${escapeHtml(text)}</span>`);
  const suffixes = Object.entries(SCENARIOS_BY_SUFFIX).map(
    ([suffix, scenario]) => `<li><b>${suffix}</b> ${formatLabel(scenario)}</li>`,
  );
  return renderLayout(
    "Operator simulator",
    `<div id="live" class="columns">
      ${renderList("Payments", prompts, "Buy a ticket in the app to see its prompt here.")}
      ${renderList("SMS", texts, "Codes sent by SMS appear here.")}</div>
    <section><h2>Outcomes by the payer's last four digits</h2><ul>${suffixes.join("")}</ul></section>
    <section><h2>Outcome of the next payment</h2><p>Orange is not sent the payer's number.</p>
      <form method="post" action="/next-scenario">${renderSelect("operator", operatorSchema.options)}
      ${renderSelect("scenario", scenarioSchema.options)}<button>Set outcome</button></form></section>`,
  );
}

function renderHostedPage(payment: Payment): string {
  const returnUrl = payment.state !== "pending" && getReturnUrl(payment);
  const link = returnUrl
    ? `<a class="button primary" href="${escapeHtml(returnUrl)}">Return to the merchant</a>`
    : "";
  const card = `<article id="live">${renderPayment(payment, "/pay")}${link}</article>`;
  return renderLayout(`Pay with ${OPERATOR_NAMES[payment.operator]}`, card);
}

export function createPageRouter(ledger: Ledger, messages: SmsMessage[]) {
  return Router()
    .get("/", (_request, response) =>
      response.send(renderDashboard(ledger.listPayments(), messages)),
    )
    .post("/prompts/:id/:action", async ({ params }, response) => {
      await ledger.resolvePayment(params.id, actionSchema.parse(params.action));
      response.redirect(303, "/");
    })
    .post("/next-scenario", urlencoded(), (request, response) => {
      const { operator, scenario } = nextScenarioSchema.parse(request.body);
      ledger.setNextScenario(operator, scenario);
      response.redirect(303, "/");
    })
    .get("/pay/:id", ({ params }, response) => {
      const payment = ledger.findPayment(params.id);
      return payment ? response.send(renderHostedPage(payment)) : response.sendStatus(404);
    })
    .post("/pay/:id/:action", async ({ params }, response) => {
      const payment = ledger.findPayment(params.id);
      if (!payment) return response.sendStatus(404);
      await ledger.resolvePayment(payment.id, actionSchema.parse(params.action));
      return response.redirect(303, getReturnUrl(payment) ?? "/");
    });
}
