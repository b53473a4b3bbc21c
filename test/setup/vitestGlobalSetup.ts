export { default as setup } from "./createTestDatabase";
export { default as teardown } from "./dropTestDatabase";
