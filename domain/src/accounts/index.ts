export * from "./errorCodes";
export * from "./user";
