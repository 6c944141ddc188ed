export * from "./contracts";
export * from "./errorCodes";
export * from "./recipient";
export * from "./transferRefusal";
