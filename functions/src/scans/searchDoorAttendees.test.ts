import { searchDoorAttendeesContract } from "@tamani/domain";
import { createVenue } from "@test/functions/venue";

test.each(["n'guessan aicha", "05 44 33 22 11"])(
  "staff find a holder by %j",
  async (searchText) => {
    const { eventId, addTicket, callAsStaff } = await createVenue();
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
