import { DomainError, listEventsContract } from "@tamani/domain";
import { act, screen } from "@testing-library/react-native";
import { mockFunction } from "@test/app/backend";
import { buildListedEvent, findEventCard, mockEventList } from "@test/app/discovery";
import { pressButton, pressControl } from "@test/app/press";
import { renderScreen } from "@test/app/renderScreen";

test("follows the cursor past empty pages to a match", async () => {
  mockFunction(listEventsContract, ({ cursor }) =>
    cursor === "3"
      ? { events: [buildListedEvent({ title: "Balafon" })], nextCursor: null }
      : { events: [], nextCursor: String(Number(cursor) + 1) },
  );

  await renderScreen("Explore");

  expect(await findEventCard("Balafon")).toBeOnTheScreen();
});

test("a failure behind an empty page offers a retry rather than no results", async () => {
  mockFunction(listEventsContract, ({ cursor }) => {
    if (cursor) throw new DomainError("RATE_LIMITED");
    return { events: [], nextCursor: "1" };
  });

  await renderScreen("Explore");

  expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
  expect(screen.queryByText("No results")).toBeNull();
});

test("a new filter is combined with the earlier ones", async () => {
  const listEvents = mockEventList([]);
  await renderScreen("Explore", { params: { category: "show" } });

  await pressButton("Format");
  await pressControl("Online", "radio");

  await screen.findByText("No results");
  expect(listEvents).toHaveBeenLastCalledWith(
    expect.objectContaining({ category: "show", mode: "online" }),
  );
});

test("the filters outlast a visit to another tab", async () => {
  const { navigation } = await renderScreen("Explore", { params: { category: "show" } });

  await act(async () => navigation.navigate("Home"));
  await pressControl("Explore", "tab");

  expect(screen.getByRole("button", { name: "Shows" })).toBeOnTheScreen();
});

test("unknown values in a link are ignored", async () => {
  mockEventList([{ title: "Balafon" }]);

  await renderScreen("Explore", { params: { nearCityId: "atlantis", category: "opera" } });

  expect(await findEventCard("Balafon")).toBeOnTheScreen();
});
