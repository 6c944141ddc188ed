import {
  createEntryCode,
  createQrPayload,
  formatCode,
  type Locale,
  type Ticket,
} from "@tamani/domain";
import type { TFunction } from "i18next";
import { toString as renderQrCode } from "qrcode";
import { THEMES } from "@/constants/colors";
import { formatZonedTime } from "@/lib/wallet/zonedTime";

const { colors } = THEMES.light;

/** Printing drops backgrounds, so the design uses only borders and text. */
const STYLE_SHEET = `
  @page { margin: 32px; }
  body { margin: 0; font-family: -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${colors.text}; overflow-wrap: break-word; }
  main { max-width: 480px; margin: 16px auto; border: 1px solid ${colors.inputBorder}; border-top: 10px solid ${colors.brand}; border-radius: 16px; }
  section { padding: 20px 24px; }
  section + section { border-top: 2px dashed ${colors.cardBorder}; text-align: center; }
  h1 { margin: 6px 0 8px; font-size: 24px; }
  p { margin: 4px 0; font-size: 15px; color: ${colors.secondaryText}; }
  dl { display: flex; margin: 14px 0 0; }
  dl div { flex: 1; min-width: 0; padding-right: 12px; }
  dt, small { font-size: 12px; color: ${colors.secondaryText}; }
  dd { margin: 0; font-size: 16px; font-weight: 700; }
  svg { display: block; width: 260px; height: 260px; margin: 0 auto; }
  .brand { font-weight: 800; color: ${colors.price}; }
  .code { margin-bottom: 12px; font-size: 20px; font-weight: 700; letter-spacing: 2px; color: ${colors.text}; }
`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderValue(label: string, value: string): string {
  return value && `<div><dt>${escapeHtml(label)}</dt><dd>${escapeHtml(value)}</dd></div>`;
}

/** Returns a page that loads nothing, so that it prints offline. */
export async function createTicketHtml(
  { id, qrSecret, event, holderName, ticketTypeName }: Ticket,
  { t, locale, venue }: { t: TFunction; locale: Locale; venue: string },
): Promise<string> {
  const qrCodeSvg = await renderQrCode(createQrPayload(id, qrSecret), { type: "svg" });
  return `<!doctype html>
<html lang="${locale}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escapeHtml(event.title)}</title>
  <style>${STYLE_SHEET}</style>
</head>
<body>
  <main>
    <section>
      <p class="brand">Tamani</p>
      <h1>${escapeHtml(event.title)}</h1>
      <p>${formatZonedTime(event.startsAt, event.timeZone, "dateTimeWithYear", locale)}</p>
      <p>${escapeHtml(venue)}</p>
      <dl>
        ${renderValue(t("wallet.ticket.holder"), holderName)}
        ${renderValue(t("wallet.ticket.type"), ticketTypeName)}
      </dl>
    </section>
    <section>
      ${qrCodeSvg}
      <small>${escapeHtml(t("wallet.ticket.entryCode"))}</small>
      <p class="code">${formatCode(createEntryCode(id, qrSecret))}</p>
      <small>${escapeHtml(t("wallet.ticket.pdfNote"))}</small>
    </section>
  </main>
</body>
</html>`;
}
