import { idSchema } from "@tamani/domain";
import { z } from "zod";

/** What a notification opens. The system stores it with the notification, across app updates. */
export const subjectSchema = z.object({ type: z.enum(["event", "ticket", "order"]), id: idSchema });
export type Subject = z.infer<typeof subjectSchema>;

export interface PushMessage {
  /** A message replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  subject: Subject;
}

export interface ScheduledMessage extends PushMessage {
  displayAt: number;
}

/** Only the system settings can change "blocked". */
export type PushPermission = "granted" | "requestable" | "blocked";

type Unsubscribe = () => void;

export interface PushService {
  /** The platform that issues the tokens. */
  platform: "ios" | "android";
  /** Returns the device's token, or null if remote push is unavailable. */
  register(): Promise<string | null>;
  /** Calls `handler` when a remote notification arrives while the app is open. */
  onReceive(handler: () => void): Unsubscribe;
  /** Calls `handler` for each tap on a notification, including the tap that launched the app. */
  onOpen(handler: (subject: Subject) => void): Unsubscribe;
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  display(message: PushMessage): Promise<void>;
  /** Makes `messages` the only scheduled ones. The system shows them even if the app is closed. */
  replaceScheduled(messages: ScheduledMessage[]): Promise<void>;
  /** Removes the app's notifications from the notification centre. */
  dismissAll(): Promise<void>;
}
