export * from "./contracts";
export * from "./errorCodes";
