import { Platform } from "react-native";
import type {
  PushMessage,
  PushPermission,
  PushService,
  ScheduledMessage,
  Subject,
} from "@/services/push";

/** Keeps in memory what a phone's notification centre would hold, and lets a test act on it. */
export function createFakePushService() {
  const receiveHandlers = new Set<() => void>();
  const openHandlers = new Set<(subject: Subject) => void>();
  const state = {
    permission: "requestable" as PushPermission,
    /** What the user answers to the permission prompt. */
    promptAnswer: "granted" as PushPermission,
    tokens: [] as string[],
    displayed: [] as PushMessage[],
    scheduled: [] as ScheduledMessage[],
  };

  const service: PushService = {
    platform: Platform.OS === "ios" ? "ios" : "android",
    async register() {
      const token = `fake-token-${Date.now()}`;
      state.tokens.push(token);
      return token;
    },
    onReceive(handler) {
      receiveHandlers.add(handler);
      return () => receiveHandlers.delete(handler);
    },
    onOpen(handler) {
      openHandlers.add(handler);
      return () => openHandlers.delete(handler);
    },
    getPermission: async () => state.permission,
    requestPermission: async () => (state.permission = state.promptAnswer),
    display: async (message) => void state.displayed.push(message),
    replaceScheduled: async (messages) => void (state.scheduled = messages),
    dismissAll: async () => void (state.displayed = []),
  };

  return {
    ...service,
    state,
    /** Delivers a test notification as a remote push. */
    emitMessage(message: PushMessage): void {
      state.displayed.push(message);
      receiveHandlers.forEach((handler) => handler());
    },
    tapMessage({ subject }: PushMessage): void {
      openHandlers.forEach((handler) => handler(subject));
    },
  };
}

export const fakePushService = createFakePushService();

// The developer's console and the e2e tests reach the fake through this global.
Object.assign(globalThis, { fakePushService });
