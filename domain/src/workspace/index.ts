export * from "./errorCodes";
export * from "./staffGrant";
