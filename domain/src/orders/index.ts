export * from "./contracts";
export * from "./errorCodes";
export * from "./order";
export * from "./salesTotals";
