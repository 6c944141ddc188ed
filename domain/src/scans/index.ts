export * from "./contracts";
export * from "./doorEvent";
export * from "./doorRow";
export * from "./errorCodes";
export * from "./scan";
