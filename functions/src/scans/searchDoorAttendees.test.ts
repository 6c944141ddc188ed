import { searchDoorAttendeesContract } from "@tamani/domain";
import { createDoorHarness } from "@test/functions/doorHarness";

test.each(["n'guessan aicha", "05 44 33 22 11"])(
  "staff find a holder by %j",
  async (searchText) => {
    const { eventId, addTicket, callAsStaff } = await createDoorHarness();
    const { id } = await addTicket({
      holderName: "Aïcha N’Guessan",
      holderPhone: "+2250544332211",
    });

    const { attendees } = await callAsStaff(searchDoorAttendeesContract, {
      eventId,
      searchText,
      cursor: null,
    });

    expect(attendees).toMatchObject([{ id, holderName: "Aïcha N’Guessan", phoneSuffix: "2211" }]);
  },
);
