import { START_TIME } from "@test/builders";
import { createTestCaller, createTestContext } from "@test/functions/context";
import { insertCompetition } from "@test/functions/insertCompetition";
import { HOUR_MS } from "@tamani/domain";
import { listCompetitions } from "./listCompetitions";

async function createCatalogue(entries) {
  const { context } = createTestContext();
  await Promise.all(
    entries.map(([id, startHour, endHour, status = "open"]) => {
      const [startsAt, endsAt] = [startHour, endHour].map((hour) => START_TIME + hour * HOUR_MS);
      return insertCompetition(context, { id, startsAt, endsAt, status }, [], []);
    }),
  );
  return (period, cursor = null) =>
    listCompetitions(context, createTestCaller(), { period, cursor });
}

test.each([
  ["open", ["ends-soon", "starts-now"]],
  ["upcoming", ["starts-soon", "starts-later"]],
  ["closed", ["ends-now", "ended"]],
])("lists the %s competitions by the server's clock, nearest first", async (period, ids) => {
  const listPage = await createCatalogue([
    ["starts-now", 0, 9],
    ["ends-soon", -5, 1],
    ["starts-later", 2, 3],
    ["starts-soon", 1, 8],
    ["ends-now", -5, 0],
    ["ended", -5, -1, "closed"],
    ["cancelled", -5, 5, "cancelled"],
  ]);
  expect((await listPage(period)).competitions.map(({ id }) => id)).toEqual(ids);
});

test("the cursor reaches an open competition behind a page of upcoming ones", async () => {
  const upcoming = Array.from({ length: 20 }, (_, index) => [`upcoming-${index}`, 1, 2]);
  const listPage = await createCatalogue([...upcoming, ["open", -1, 3]]);
  const { nextCursor } = await listPage("open");
  expect(await listPage("open", nextCursor)).toMatchObject({
    competitions: [{ id: "open" }],
    nextCursor: null,
  });
});
