import type * as french from "../fr/notifications";

export const notifications: typeof french.notifications = {};
