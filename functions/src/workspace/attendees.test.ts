import { insertTickets } from "@test/functions/insertTickets";
import { createWorkspace } from "@test/functions/workspace";
import { exportAttendees, listAttendees } from "./attendees";

async function readAllPages(readPage) {
  const pages = [await readPage(null)];
  while (pages.at(-1).nextCursor) pages.push(await readPage(pages.at(-1).nextCursor));
  return pages;
}

function searchPages({ context, caller, eventId }, searchText, status = null) {
  return readAllPages((cursor) =>
    listAttendees(context, caller, { eventId, searchText, status, cursor }),
  );
}

function exportPages({ context, caller, eventId }, locale = "fr") {
  return readAllPages((cursor) => exportAttendees(context, caller, { eventId, locale, cursor }));
}

function getNames(pages) {
  return pages.flatMap((page) => page.attendees.map((attendee) => attendee.holderName)).sort();
}

describe("search", () => {
  let workspace;
  beforeAll(async () => {
    workspace = await createWorkspace();
    const tickets = [
      { holderName: "Aïcha N’Guessan", holderPhone: "+2250700000001" },
      { holderName: "Yao N’Guessan", status: "used" },
      { holderName: "Moussa Diop", holderPhone: "+221771234567", status: "cancelled" },
      { holderName: "Aïcha Sender", holderPhone: "+2250700000001", status: "transferred" },
      { holderName: "Aïcha Elsewhere", holderPhone: "+2250700000001", eventId: "other" },
    ];
    for (const ticket of tickets)
      await insertTickets(workspace.context, { eventId: workspace.eventId, ...ticket });
  });

  test.each([
    ["", null, ["Aïcha N’Guessan", "Moussa Diop", "Yao N’Guessan"]],
    ["n'guessan aicha", null, ["Aïcha N’Guessan"]],
    ["nguessan", null, ["Aïcha N’Guessan", "Yao N’Guessan"]],
    [" AÏC ", null, ["Aïcha N’Guessan"]],
    ["07 00 00 00 01", null, ["Aïcha N’Guessan"]],
    ["00225 07.00.00.00.01", null, ["Aïcha N’Guessan"]],
    ["2250700000001", null, ["Aïcha N’Guessan"]],
    ["77 123 45 67", null, ["Moussa Diop"]],
    ["07 00", null, []],
    ["", "used", ["Yao N’Guessan"]],
    ["nguessan", "valid", ["Aïcha N’Guessan"]],
    ["0700000001", "used", []],
  ])("%j with the status %s finds %j", async (searchText, status, expectedNames) => {
    expect(getNames(await searchPages(workspace, searchText, status))).toEqual(expectedNames);
  });

  test("an attendee has no secret, entry code or order id", async () => {
    const [{ attendees }] = await searchPages(workspace, "aicha");
    expect(Object.keys(attendees[0]).sort().join(" ")).toBe(
      "createdAt holderName holderPhone id status ticketTypeName usedAt",
    );
  });
});

test("pages list each ticket once, also when all were issued at the same time", async () => {
  const workspace = await createWorkspace();
  const tickets = await insertTickets(workspace.context, { eventId: workspace.eventId }, 65);
  const pages = await searchPages(workspace, "");
  const listedIds = pages.flatMap((page) => page.attendees.map(({ id }) => id));
  expect(pages).toHaveLength(3);
  expect(listedIds.sort()).toEqual(tickets.map(({ id }) => id).sort());
});

test("a match behind more namesakes than one call reads is on a later page", async () => {
  const workspace = await createWorkspace();
  const { context, eventId } = workspace;
  await insertTickets(context, { eventId, holderName: "Yao Kouassi", createdAt: 2000 }, 300);
  await insertTickets(context, { eventId, holderName: "Awa Kouassi", createdAt: 1000 });
  const pages = await searchPages(workspace, "awa kouassi");
  expect(pages.map((page) => getNames([page]))).toEqual([[], ["Awa Kouassi"]]);
});

describe("export", () => {
  test("keeps names and phones as text, in the event's time zone, without secrets", async () => {
    const workspace = await createWorkspace({ timeZone: "Africa/Porto-Novo" });
    const { context, eventId } = workspace;
    const getTime = (hour) => Date.UTC(2027, 2, 5, hour, 30);
    const tickets = [
      { holderName: 'Aïcha "Mimi"; Koné', holderPhone: "+2250700000001", createdAt: getTime(10) },
      { holderName: "=1+1", status: "used", createdAt: getTime(9), usedAt: getTime(23) },
      { holderName: "Sender", status: "transferred" },
    ];
    for (const ticket of tickets) await insertTickets(context, { eventId, ...ticket });

    const [page] = await exportPages(workspace);

    expect(page.csv.replaceAll("\t", "|").split("\r\n")).toEqual([
      '"Nom"|"Téléphone"|"Billet"|"Statut"|"Émis le (GMT+1)"|"Entrée le (GMT+1)"',
      `"Aïcha ""Mimi""; Koné"|"'+2250700000001"|"Standard"|"Attendu"|"2027-03-05 11:30"|`,
      `"'=1+1"||"Standard"|"Entré"|"2027-03-05 10:30"|"2027-03-06 00:30"`,
      "",
    ]);
  });

  test("has the header and the total on its first page only", async () => {
    const workspace = await createWorkspace();
    await insertTickets(workspace.context, { eventId: workspace.eventId }, 2001);
    const pages = await exportPages(workspace, "en");
    expect(pages).toMatchObject([
      { csv: expect.stringMatching(/^"Name"/), rowCount: 2000, totalRowCount: 2001 },
      { csv: expect.stringMatching(/^"Awa Koné"/), rowCount: 1, totalRowCount: null },
    ]);
  });
});
