export * from "./measures.js";
export * from "./palette.js";
export * from "./type.js";
