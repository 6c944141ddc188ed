import type { PushService } from ".";

export const expoPushService: PushService = {};
