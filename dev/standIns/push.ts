import type { PushService } from "@/services/push";

export const fakePushService: PushService = {};
