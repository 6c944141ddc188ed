export * from "./contracts";
export * from "./doorRow";
export * from "./errorCodes";
export * from "./scan";
