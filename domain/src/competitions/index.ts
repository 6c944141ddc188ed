export * from "./competition";
export * from "./contracts";
export * from "./errorCodes";
export * from "./ranking";
export * from "./voteRow";
