export * from "./attendees";
export * from "./csvPage";
export * from "./errorCodes";
export * from "./staffGrant";
