import {
  DAY_MS,
  DomainError,
  exportAttendeesContract,
  getDayKey,
  getEventStatisticsContract,
  grantStaffAccessContract,
  listAttendeesContract,
  listEventStaffContract,
  revokeStaffAccessContract,
} from "@tamani/domain";
import { mockFunction, setDocument } from "@test/app/backend";
import { pressButton, pressControl } from "@test/app/press";
import { renderScreen } from "@test/app/renderScreen";
import { buildEvent, buildTicket, buildUser } from "@test/builders";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Share } from "react-native";

const ORGANIZER = buildUser({ id: "organizer", isOrganizer: true });
const EVENT = buildEvent({ id: "event" });
const STAFF_MEMBER = { id: "koffi", displayName: "Koffi Mensah", email: "koffi@example.com" };

function renderWorkspace(options = {}) {
  setDocument("events/event", EVENT);
  return renderScreen("EventWorkspace", {
    params: { eventId: "event" },
    member: ORGANIZER,
    ...options,
  });
}

async function openTab(name) {
  const rendered = await renderWorkspace();
  await pressControl(name, "radio");
  return rendered;
}

function mockStatistics(totals, overrides = {}) {
  mockFunction(getEventStatisticsContract, () => ({
    totals: { organizerId: "organizer", ...totals },
    ticketTypes: [{ id: "standard", name: "Standard" }],
    capacity: 1000,
    admittedCount: 0,
    voteCount: null,
    ...overrides,
  }));
}

function buildDailySales(dayOffset, soldCount) {
  return { [getDayKey(Date.now() + dayOffset * DAY_MS, EVENT.timeZone)]: { soldCount } };
}

function buildAttendee(holderName) {
  return { ...buildTicket({ holderName }), holderPhone: "+2250700000001" };
}

test("another account sees no tabs", async () => {
  await renderWorkspace({ member: buildUser() });
  expect(await screen.findByText("Event unavailable")).toBeOnTheScreen();
  expect(screen.queryByRole("radio")).toBeNull();
});

test("the header opens the event's scanner", async () => {
  const { navigation } = await renderWorkspace();
  await pressButton("Scan tickets");
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: "Scanner",
    params: { eventId: "event" },
  });
});

describe("statistics", () => {
  test("an event without sales offers to share its link", async () => {
    const share = jest.spyOn(Share, "share").mockResolvedValue({});
    mockStatistics({});
    await renderWorkspace();
    await pressButton("Share the event");
    expect(share).toHaveBeenCalledWith({ message: expect.stringMatching(/\/events\/event$/) });
  });

  test("the statement subtracts refunds from gross sales", async () => {
    mockStatistics({ grossXof: 30_000, refundedXof: 5000, byDay: buildDailySales(0, 5) });
    await renderWorkspace();
    expect(await screen.findByText("−5,000 F CFA")).toBeOnTheScreen();
    expect(screen.getAllByText("25,000 F CFA")).toHaveLength(2);
  });

  test("the check-in rate is below 100% while one holder is still outside", async () => {
    mockStatistics({ soldCount: 500, byDay: buildDailySales(0, 500) }, { admittedCount: 499 });
    await renderWorkspace();
    expect(await screen.findByText("99%")).toBeOnTheScreen();
  });

  test("the previous week shows sales that are older than seven days", async () => {
    mockStatistics({ byDay: { ...buildDailySales(-7, 41), ...buildDailySales(-6, 17) } });
    await renderWorkspace();
    expect(await screen.findByText("17")).toBeOnTheScreen();
    expect(screen.queryByText("41")).toBeNull();
    await pressButton("Previous week");
    expect(screen.getByText("41")).toBeOnTheScreen();
  });
});

describe("attendees", () => {
  test("the search text and the status reach the server", async () => {
    const listAttendees = mockFunction(listAttendeesContract, () => ({
      attendees: [],
      nextCursor: null,
    }));
    await openTab("Attendees");
    await pressControl("Checked in", "radio");
    fireEvent.changeText(screen.getByLabelText("Name or phone"), "awa ");
    const expectedRequest = { eventId: "event", searchText: "awa", status: "used", cursor: null };
    await waitFor(() => expect(listAttendees).toHaveBeenLastCalledWith(expectedRequest));
  });

  test("a match behind empty pages is shown", async () => {
    const pages = [[], [], [buildAttendee("Aïcha N’Guessan")]];
    mockFunction(listAttendeesContract, ({ cursor }) => {
      const index = Number(cursor);
      return { attendees: pages[index], nextCursor: index < 2 ? String(index + 1) : null };
    });
    await openTab("Attendees");
    expect(await screen.findByText("Aïcha N’Guessan")).toBeOnTheScreen();
  });
});

describe("export", () => {
  const FIRST_PAGE = { csv: "Aïcha\r\n", rowCount: 2000, totalRowCount: 2001, nextCursor: "next" };
  const LAST_PAGE = { csv: "Yao\r\n", rowCount: 1, totalRowCount: null, nextCursor: null };

  async function startExport(readLastPage) {
    const exportAttendees = mockFunction(exportAttendeesContract, ({ cursor }) =>
      cursor ? readLastPage() : FIRST_PAGE,
    );
    const { runtime } = await openTab("Attendees");
    await pressButton("Export all attendees");
    return { exportAttendees, shareCsv: runtime.fileSharing.shareCsv };
  }

  test("shares every page as one file named after the event", async () => {
    const { shareCsv } = await startExport(() => LAST_PAGE);
    await waitFor(() => expect(shareCsv).toHaveBeenCalled());
    const [fileName, bytes] = shareCsv.mock.calls[0];
    expect(fileName).toBe("attendees-nuit-du-zouglou.csv");
    expect(Buffer.from(bytes).toString("utf16le")).toBe("\uFEFFAïcha\r\nYao\r\n");
  });

  test("shows its progress", async () => {
    await startExport(() => new Promise(() => {}));
    expect(await screen.findByText("2,000 of 2,001")).toBeOnTheScreen();
  });

  test("resumes at the page that failed", async () => {
    const readLastPage = jest.fn(() => LAST_PAGE).mockRejectedValueOnce(new DomainError("NETWORK"));
    const { exportAttendees, shareCsv } = await startExport(readLastPage);
    await pressButton("Resume export");
    await waitFor(() => expect(shareCsv).toHaveBeenCalled());
    expect(exportAttendees.mock.calls.map(([{ cursor }]) => cursor)).toEqual([
      null,
      "next",
      "next",
    ]);
  });

  test("shares nothing after a cancellation", async () => {
    let resolvePage;
    const { shareCsv } = await startExport(() => new Promise((resolve) => (resolvePage = resolve)));
    await screen.findByText("2,000 of 2,001");
    await pressButton("Cancel");
    await act(async () => resolvePage(LAST_PAGE));
    expect(shareCsv).not.toHaveBeenCalled();
  });
});

describe("staff", () => {
  async function submitEmail(email) {
    await openTab("Staff");
    fireEvent.changeText(screen.getByLabelText("Account e-mail"), email);
    await pressButton("Give access");
  }

  test("a new member appears in the list", async () => {
    const staff = [];
    mockFunction(listEventStaffContract, () => ({ staff }));
    mockFunction(grantStaffAccessContract, () => {
      staff.push(STAFF_MEMBER);
      return STAFF_MEMBER;
    });
    await submitEmail("Koffi@Example.com ");
    expect(await screen.findByText("Koffi Mensah")).toBeOnTheScreen();
  });

  test("an incomplete e-mail is refused beside the field", async () => {
    await submitEmail("koffi@example");
    expect(await screen.findByText(/Enter a complete address/)).toBeOnTheScreen();
  });

  test("an unknown e-mail is explained and stays in the field", async () => {
    mockFunction(grantStaffAccessContract, () =>
      Promise.reject(new DomainError("STAFF_ACCOUNT_NOT_FOUND")),
    );
    await submitEmail("nobody@example.com");
    expect(await screen.findByText(/No Tamani account/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("nobody@example.com")).toBeOnTheScreen();
  });

  test("a revocation waits for its confirmation", async () => {
    mockFunction(listEventStaffContract, () => ({ staff: [STAFF_MEMBER] }));
    const revokeAccess = mockFunction(revokeStaffAccessContract, () => ({}));
    await openTab("Staff");
    await pressButton("Remove Koffi Mensah");
    expect(revokeAccess).not.toHaveBeenCalled();
    await pressButton("Remove access");
    await waitFor(() =>
      expect(revokeAccess).toHaveBeenCalledWith({ eventId: "event", userId: "koffi" }),
    );
  });
});
