import { z } from "zod";
import { cursorSchema } from "../common";
import { notificationSchema } from "./notification";

export const NOTIFICATION_PAGE_SIZE = 20;

/** The member's notifications, newest first. */
export const listNotificationsContract = {
  name: "listNotifications",
  request: z.object({ cursor: cursorSchema }),
  response: z.object({ notifications: z.array(notificationSchema), nextCursor: cursorSchema }),
};
