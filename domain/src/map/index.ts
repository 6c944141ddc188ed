export * from "./bounds";
export * from "./contracts";
export * from "./geohashCells";
export * from "./venues";
