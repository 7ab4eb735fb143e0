export * from "./bricks";
export * from "./tokens";
