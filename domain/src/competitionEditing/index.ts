export * from "./competitionForm";
export * from "./contracts";
export * from "./errorCodes";
export * from "./validateCompetitionForm";
