export * from "./contracts";
export * from "./errorCodes";
export * from "./eventForm";
export type { EventInput } from "./eventInput";
export * from "./formFields";
export * from "./validateEventForm";
