import { sendSharedLinkPage } from "./sharedLinkPage";

function getAppUrl(path, query = {}) {
  const response = { set: () => response, send: jest.fn() };
  sendSharedLinkPage({ path, query, acceptsLanguages: () => "fr" }, response);
  return /<a href="([^"]*)"/.exec(response.send.mock.calls[0][0])[1];
}

test("forwards to an event", () => {
  expect(getAppUrl("/events/nuit-du-zouglou")).toBe("tamani://events/nuit-du-zouglou");
});

test("forwards to a contestant", () => {
  expect(getAppUrl("/competitions/voix", { contestantId: "aicha", fbclid: "x" })).toBe(
    "tamani://competitions/voix?contestantId=aicha",
  );
});

test("leaves any other input out of the page", () => {
  expect(getAppUrl('/events/"><b>', { contestantId: "<b>" })).toBe("tamani://");
});
