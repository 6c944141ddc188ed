export * from "./errorCodes";
export * from "./image";
