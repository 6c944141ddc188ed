export * from "./attendees";
export * from "./csvPage";
export * from "./dashboard";
export * from "./errorCodes";
export * from "./staff";
export * from "./staffGrant";
