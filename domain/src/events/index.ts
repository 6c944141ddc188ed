export * from "./dayRange";
export * from "./event";
export * from "./favorite";
export * from "./geography";
export * from "./listContracts";
export * from "./onlineAccess";
export * from "./ticketType";
