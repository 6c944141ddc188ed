import type { Response } from "express";
import type { Request } from "firebase-functions/https";
import type { Locale } from "@tamani/domain";

type PageTexts = Record<"title" | "body" | "action" | "note", string>;

const STYLES = `
  :root { color-scheme: light dark; --page: linear-gradient(#fff, #ffe9c7 75%, #ffd9a0);
    --card: #fff; --border: #e3e3e5; --text: #0f172a; --secondary: #475569 }
  @media (prefers-color-scheme: dark) {
    :root { --page: linear-gradient(#0c0c1b 30%, #24150f);
      --card: #1a1b2e; --border: #2e3049; --text: #f8fafc; --secondary: #a9b4c6 } }
  * { box-sizing: border-box; margin: 0 }
  body { min-height: 100vh; display: grid; place-items: center; padding: 20px;
    background: var(--page); color: var(--text); font: 16px/1.5 Inter, system-ui, sans-serif }
  main { max-width: 400px; display: grid; gap: 16px; padding: 32px 24px; text-align: center;
    background: var(--card); border: 1px solid var(--border); border-radius: 20px }
  svg { width: 72px; height: 72px; margin: auto }
  h1 { font-size: 24px; line-height: 1.25 }
  p, small { color: var(--secondary) }
  a { padding: 14px; border-radius: 12px; background: #0066cc; color: #fff; font-weight: 600;
    text-decoration: none }
  a:active { opacity: 0.8 }`;

const LOGO = `<svg aria-hidden="true" xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 96 96">
<rect width="96" height="96" rx="22" fill="#FF8A00"/>
<path d="M27 24h42c0 13-10 17-10 24s10 11 10 24c-10 7-32 7-42 0 0-13 10-17 10-24S27 37 27 24z" fill="#0C0C1B"/>
<ellipse cx="48" cy="24" rx="21" ry="6" fill="#FFF4E6"/>
<path d="M37 33l11 39 11-39" fill="none" stroke="#FFF4E6" stroke-width="2.5" stroke-linecap="round" stroke-linejoin="round"/>
<path d="M20 39q-6 9 0 18M76 39q6 9 0 18" fill="none" stroke="#FFF4E6" stroke-width="4" stroke-linecap="round"/>
</svg>`;

function renderPage(
  locale: Locale,
  { title, body, action, note }: PageTexts,
  appUrl: string,
): string {
  // Some browsers open an app only after a tap, so the redirect is backed by a button.
  return `<!doctype html><html lang="${locale}"><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="refresh" content="0; url=${appUrl}">
<title>${title}</title><style>${STYLES}</style>
<main>${LOGO}<h1>${title}</h1><p>${body}</p><a href="${appUrl}">${action}</a><small>${note}</small></main>
</html>`;
}

/** Sends a page that opens `appUrl`. Neither the texts nor `appUrl` may hold unvalidated input. */
export function sendForwardingPage(
  request: Pick<Request, "acceptsLanguages">,
  response: Response,
  texts: Record<Locale, PageTexts>,
  appUrl: string,
): void {
  const locale = request.acceptsLanguages("fr", "en") === "en" ? "en" : "fr";
  response
    .set({
      "Cache-Control": "no-store",
      "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'",
      "Referrer-Policy": "no-referrer",
    })
    .send(renderPage(locale, texts[locale], appUrl));
}
