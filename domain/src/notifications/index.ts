export * from "./contracts";
export * from "./notification";
export * from "./reminders";
