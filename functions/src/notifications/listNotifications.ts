import { NOTIFICATION_PAGE_SIZE, type listNotificationsContract } from "@tamani/domain";
import { requireMember } from "../runtime/caller";
import { readPage } from "../runtime/page";
import type { Handler } from "../runtime/triggers";
import { getNotifications } from "./outbox";

export const listNotifications: Handler<typeof listNotificationsContract> = async (
  context,
  caller,
  { cursor },
) => {
  const { items, nextCursor } = await readPage(
    getNotifications(context.firestore).where("userId", "==", requireMember(caller)),
    { sortField: "createdAt", direction: "desc", pageSize: NOTIFICATION_PAGE_SIZE, cursor },
  );
  return { notifications: items, nextCursor };
};
