export * from "./contracts";
export * from "./errorCodes";
export * from "./user";
