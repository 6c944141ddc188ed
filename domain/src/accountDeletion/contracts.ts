import { z } from "zod";
import { countSchema, emptySchema, idSchema, timeSchema } from "../common";

const openSaleSchema = z.object({
  kind: z.enum(["event", "competition"]),
  id: idSchema,
  title: z.string(),
  coverImageId: z.string().nullable(),
  endsAt: timeSchema,
  timeZone: z.string(),
});
/** An event or competition of the member that is neither over nor cancelled. */
export type OpenSale = z.infer<typeof openSaleSchema>;

const deletionPreviewSchema = z.object({
  upcomingTicketCount: countSchema,
  hasPendingTicketOrder: z.boolean(),
  /** Deletion is refused while there is one. */
  openSales: z.array(openSaleSchema),
});
export type DeletionPreview = z.infer<typeof deletionPreviewSchema>;

export const previewAccountDeletionContract = {
  name: "previewAccountDeletion",
  request: emptySchema,
  response: deletionPreviewSchema,
};

/** A repeat finishes an interrupted deletion. */
export const deleteAccountContract = {
  name: "deleteAccount",
  request: z.object({
    /** The `upcomingTicketCount` that the member accepted to lose. More tickets are a refusal. */
    displayedTicketCount: countSchema,
  }),
  response: emptySchema,
};
