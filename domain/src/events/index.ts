export * from "./event";
export * from "./geography";
export * from "./ticketType";
