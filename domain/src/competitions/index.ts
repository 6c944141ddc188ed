export * from "./competition";
export * from "./errorCodes";
export * from "./ranking";
export * from "./voteRow";
