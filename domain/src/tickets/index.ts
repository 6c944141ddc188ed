export * from "./claimCode";
export * from "./codes";
export * from "./contracts";
export * from "./errorCodes";
export * from "./ticket";
