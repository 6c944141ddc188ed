import {
  deleteEventDraftContract,
  DomainError,
  getEventFormContract,
  publishEventContract,
  saveEventDraftContract,
  uploadImageContract,
} from "@tamani/domain";
import {
  chooseCity,
  fillField,
  getLastForm,
  ORGANIZER,
  renderNewEditor,
  renderStoredEditor,
} from "@test/app/eventEditor";
import { mockFunction } from "@test/app/backend";
import { pickDateTime } from "@test/app/dateTimePickerDouble";
import { pressButton } from "@test/app/press";
import { renderScreen } from "@test/app/renderScreen";
import { buildUser } from "@test/builders";
import { buildEventForm, buildTicketTypeForm } from "@test/eventForm";
import { screen, waitFor } from "@testing-library/react-native";
import { pickPhoto } from "@/services/photoLibrary";

jest.mock("@/services/photoLibrary");

const SOLD_STOCKS = [{ id: "standard", name: "Standard", allocatedCount: 65 }];
const IMAGE_ID = "a".repeat(32);

let publishEvent;
let saveDraft;

beforeEach(() => {
  publishEvent = mockFunction(publishEventContract, () => ({}));
  saveDraft = mockFunction(saveEventDraftContract, () => ({}));
  pickPhoto.mockResolvedValue({ uri: "file:///photo.jpg", base64: "AAAA" });
});

test("a member who is not an organizer gets no form", async () => {
  await renderScreen("EventEditor", { member: buildUser() });

  expect(screen.getByText("For organizers")).toBeVisible();
  expect(screen.queryByLabelText("Title")).toBeNull();
});

test("a cancelled event cannot be edited", async () => {
  mockFunction(getEventFormContract, () => ({
    status: "cancelled",
    stocks: [],
    form: buildEventForm(),
  }));

  await renderScreen("EventEditor", { member: ORGANIZER, params: { eventId: "event" } });

  expect(await screen.findByText("This event can’t be edited")).toBeVisible();
});

test("offline, the form says why it cannot be saved", async () => {
  await renderScreen("EventEditor", { member: ORGANIZER, isOnline: false });

  expect(screen.getByText(/You can save once the network is back/)).toBeVisible();
  expect(screen.getByRole("button", { name: "Save draft" })).toBeDisabled();
});

describe("a draft", () => {
  test("is saved while incomplete", async () => {
    await renderNewEditor();
    await fillField("Title", "Nuit du Zouglou");

    await pressButton("Save draft");

    expect(await screen.findByText("Draft saved")).toBeOnTheScreen();
    expect(getLastForm(saveDraft)).toMatchObject({ title: "Nuit du Zouglou", cityId: null });
  });

  test("keeps its id when a save is retried after a lost response", async () => {
    saveDraft.mockRejectedValueOnce(new DomainError("NETWORK"));
    await renderNewEditor();
    await pressButton("Save draft");
    await screen.findByText(/Check your connection/);

    await pressButton("Save draft");

    await screen.findByText("Draft saved");
    const [[firstRequest], [secondRequest]] = saveDraft.mock.calls;
    expect(secondRequest.eventId).toBe(firstRequest.eventId);
  });

  test("is deleted after a confirmation", async () => {
    const deleteDraft = mockFunction(deleteEventDraftContract, () => ({}));
    const navigation = await renderStoredEditor();

    await pressButton("Delete draft");
    await pressButton("Delete");

    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe("Dashboard"));
    expect(deleteDraft).toHaveBeenCalledWith({ eventId: "event" });
  });
});

describe("publishing", () => {
  test("names each missing field and sends nothing", async () => {
    await renderNewEditor();

    await pressButton("Publish");

    expect(
      await screen.findByText(
        "Title, Category, Description, City, Venue name, Address, Map pin, Start, End, Ticket name, Price, Capacity",
      ),
    ).toBeVisible();
    expect(publishEvent).not.toHaveBeenCalled();
  });

  test("opens the workspace without asking about changes", async () => {
    const navigation = await renderStoredEditor();
    await fillField("Title", "Zouglou Live");

    await pressButton("Publish");

    await waitFor(() =>
      expect(navigation.getCurrentRoute()).toMatchObject({
        name: "EventWorkspace",
        params: { eventId: "event" },
      }),
    );
    expect(getLastForm(publishEvent).title).toBe("Zouglou Live");
  });

  test("keeps the form when it fails", async () => {
    publishEvent.mockRejectedValueOnce(new DomainError("NETWORK"));
    await renderStoredEditor();
    await fillField("Title", "Zouglou Live");

    await pressButton("Publish");

    expect(await screen.findByText(/Check your connection/)).toBeVisible();
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Zouglou Live");
  });

  test("explains that a price has no decimals", async () => {
    await renderStoredEditor();
    await fillField("Price", "2500,50");

    await pressButton("Publish");

    expect(await screen.findByText(/no decimals/)).toBeVisible();
  });

  test("clears the error of the end once the start is moved before it", async () => {
    const [startsAt, endsAt] = ["2099-03-07T20:00Z", "2099-03-06T23:00Z"].map(Date.parse);
    await renderStoredEditor({ startsAt, endsAt });
    await pressButton("Publish");
    await screen.findByText("The end must be after the start.");

    await pickDateTime("Start", "2099-03-06T20:00");

    await waitFor(() => expect(screen.queryByText("The end must be after the start.")).toBeNull());
  });
});

describe("00:30 on 6 March in Cotonou", () => {
  async function expectCotonouTime() {
    await pressButton("Save draft");
    await screen.findByText("Draft saved");
    expect(getLastForm(saveDraft).startsAt).toBe(Date.parse("2027-03-05T23:30:00Z"));
    expect(screen.getByRole("button", { name: "Start, 6 Mar 2027 · 00:30" })).toBeVisible();
  }

  test("is stored as 23:30 UTC the day before", async () => {
    await renderNewEditor();

    await chooseCity("Cotonou");
    await pickDateTime("Start", "2027-03-06T00:30");

    await expectCotonouTime();
  });

  test("is stored the same when the city is chosen last", async () => {
    await renderNewEditor();

    await pickDateTime("Start", "2027-03-06T00:30");
    await chooseCity("Cotonou");

    await expectCotonouTime();
  });
});

test("moving the event to a distant city drops its pin", async () => {
  await renderStoredEditor();

  await chooseCity("Dakar");

  expect(screen.getByRole("button", { name: "Map pin, Place on the map" })).toBeVisible();
});

describe("after sales", () => {
  test("a capacity below the sales names the minimum", async () => {
    await renderStoredEditor({ status: "published", stocks: SOLD_STOCKS });
    await fillField("Capacity", "64");

    await pressButton("Save changes");

    expect(await screen.findByRole("alert", { name: /^The minimum capacity is 65/ })).toBeVisible();
    expect(publishEvent).not.toHaveBeenCalled();
  });

  test("only a ticket type without orders can be removed", async () => {
    const ticketTypes = [buildTicketTypeForm(), buildTicketTypeForm({ id: "vip", name: "VIP" })];

    await renderStoredEditor({ status: "published", stocks: SOLD_STOCKS, ticketTypes });

    expect(screen.queryByRole("button", { name: "Remove ticket type 1" })).toBeNull();
    expect(screen.getByRole("button", { name: "Remove ticket type 2" })).toBeVisible();
  });

  test("a removed ticket type that has just been ordered can be restored", async () => {
    const ticketTypes = [buildTicketTypeForm(), buildTicketTypeForm({ id: "vip", name: "VIP" })];
    await renderStoredEditor({ status: "published", ticketTypes });
    await pressButton("Remove ticket type 1");
    mockFunction(getEventFormContract, () => ({
      status: "published",
      stocks: SOLD_STOCKS,
      form: buildEventForm({ ticketTypes }),
    }));
    publishEvent.mockRejectedValueOnce(
      new DomainError("TICKET_TYPE_HAS_ORDERS", { name: "Standard" }),
    );
    await pressButton("Save changes");

    await pressButton("Restore it");
    await pressButton("Save changes");

    await waitFor(() =>
      expect(getLastForm(publishEvent).ticketTypes.map(({ id }) => id)).toEqual([
        "vip",
        "standard",
      ]),
    );
  });
});

describe("the cover", () => {
  test("is sent again after a failure, without opening the picker", async () => {
    mockFunction(uploadImageContract, () => ({ imageId: IMAGE_ID })).mockRejectedValueOnce(
      new DomainError("NETWORK"),
    );
    await renderNewEditor();
    await pressButton("Choose a photo");

    await pressButton("Try again");

    expect(await screen.findByRole("button", { name: "Change photo" })).toBeVisible();
    expect(pickPhoto).toHaveBeenCalledTimes(1);
  });

  test("holds back publishing while it uploads", async () => {
    await renderNewEditor();

    await pressButton("Choose a photo");

    await screen.findByText("Uploading the photo…");
    await waitFor(() => expect(screen.getByRole("button", { name: "Publish" })).toBeDisabled());
  });
});
