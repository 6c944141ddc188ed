export * from "./accounts";
export * from "./common";
export * from "./events";
export * from "./images";
export * from "./orders";
export * from "./tickets";
