import { getOnlineUrlContract } from "@tamani/domain";
import { screen } from "@testing-library/react-native";
import { Linking, Share } from "react-native";
import { mockFunction, setDocument } from "@test/app/backend";
import { pressButton } from "@test/app/press";
import { renderScreen } from "@test/app/renderScreen";
import { buildEvent, buildTicketType } from "@test/builders";

function renderEvent(event = {}, ticketTypes = [{}], options = {}) {
  setDocument("events/zouglou", buildEvent({ id: "zouglou", ...event }));
  ticketTypes.forEach((ticketType, index) =>
    setDocument(
      `events/zouglou/ticketTypes/${index}`,
      buildTicketType({ id: `${index}`, ...ticketType }),
    ),
  );
  return renderScreen("Event", { params: { eventId: "zouglou" }, ...options });
}

test("shows the time in the event's time zone", async () => {
  await renderEvent({
    timeZone: "Africa/Porto-Novo",
    startsAt: Date.parse("2037-03-05T23:30Z"),
    endsAt: Date.parse("2037-03-06T02:00Z"),
  });

  expect(await screen.findByText("6 Mar 2037 00:30 – 03:00 (GMT+1)")).toBeOnTheScreen();
});

test("the buy bar shows the lowest price that is still on sale", async () => {
  await renderEvent({ minPriceXof: 3500 }, [
    { priceXof: 3500, allocatedCount: 100 },
    { priceXof: 8000 },
  ]);

  expect(await screen.findByText("8,000 F CFA")).toBeOnTheScreen();
});

test("a free event offers a reservation", async () => {
  await renderEvent({ minPriceXof: 0 }, [{ priceXof: 0 }]);

  expect(await screen.findByRole("button", { name: "Reserve" })).toBeOnTheScreen();
});

test("an event with free and paid tickets starts at an amount of zero", async () => {
  await renderEvent({ minPriceXof: 0 }, [{ priceXof: 0 }, { priceXof: 8000 }]);

  expect(await screen.findByText("0 F CFA")).toBeOnTheScreen();
});

test.each([
  ["Event cancelled", { status: "cancelled" }, {}],
  ["This event has ended", { startsAt: 0, endsAt: 1 }, {}],
  ["This event is sold out", {}, { allocatedCount: 100 }],
  ["Ticket sales are closed", {}, { salesEndAt: 1 }],
])("shows %j in place of Buy", async (title, event, ticketType) => {
  await renderEvent(event, [ticketType]);

  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Buy" })).toBeNull();
});

test("shares the event's deep link", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await renderEvent();

  await pressButton("Share");

  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining("https://functions.test/openLink/events/zouglou"),
  });
});

test("a holder opens the link of an online event", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  mockFunction(getOnlineUrlContract, () => ({ onlineUrl: "https://live.example.com/kora" }));
  await renderEvent({ mode: "online" });

  await pressButton("Join the event");

  expect(openUrl).toHaveBeenCalledWith("https://live.example.com/kora");
});

test("an online event's link is not called restricted before the server answers", async () => {
  await renderEvent({ mode: "online" });

  await screen.findByText("Online access");
  expect(screen.queryByText("The link is for ticket holders only.")).toBeNull();
});

test("an online event says that its link needs a connection", async () => {
  await renderEvent({ mode: "online" }, [{}], { isOnline: false });

  expect(await screen.findByText(/link once they are back online/)).toBeOnTheScreen();
});

test("a malformed id reads as not found", async () => {
  await renderScreen("Event", { params: { eventId: "a/b" } });

  expect(await screen.findByText("Event not found")).toBeOnTheScreen();
});
