export * from "./contracts";
export * from "./errorCodes";
export * from "./eventForm";
export * from "./formFields";
