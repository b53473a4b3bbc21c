import { TEST_DATABASE_NAME } from "./createTestDatabase";
import { dropDatabase } from "../../dev/databaseServer";

export default function dropTestDatabase(): Promise<void> {
  return dropDatabase(TEST_DATABASE_NAME);
}
