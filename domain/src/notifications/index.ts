export * from "./notification";
export * from "./reminders";
