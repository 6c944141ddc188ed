import type { listOrganizerCompetitionsContract, ResponseOf } from "@tamani/domain";
import { getCompetitions } from "../competitions/collections";
import type { Handler } from "../runtime/triggers";
import { requireOrganizer } from "../workspace/access";
import { readDashboardPage } from "../workspace/dashboardPage";
import { readTotals } from "../workspace/eventSales";
import { getCompetitionDrafts } from "./collections";

type Entry = ResponseOf<typeof listOrganizerCompetitionsContract>["entries"][number];

export const listOrganizerCompetitions: Handler<typeof listOrganizerCompetitionsContract> = async (
  context,
  caller,
  { cursor },
) => {
  const organizer = await requireOrganizer(context, caller);
  return readDashboardPage(
    {
      items: getCompetitions(context.firestore).where("organizerId", "==", organizer.id),
      drafts: getCompetitionDrafts(context.firestore).where("organizerId", "==", organizer.id),
      async readItemEntry(competition): Promise<Entry> {
        const { soldCount, grossXof, refundedXof } = await readTotals(context, competition);
        return { ...competition, soldCount, netXof: grossXof - refundedXof };
      },
      createDraftEntry: ({ id, form }): Entry => ({
        id,
        name: form.name.trim(),
        coverImageId: form.coverImageId,
        status: "draft",
      }),
    },
    context.getCurrentTime(),
    cursor,
  );
};
