export * from "./event";
export * from "./ticketType";
