import { desc } from "drizzle-orm";

import { userEndpoints } from "@shared/schemas/console/users";

import { users } from "../../db/schema";
import { userFields } from "../../features/accounts/userFields";
import { inviteUser, updateUser } from "../../features/accounts/users";
import { defineCollectionRoutes } from "../collection";
import { createTableReader, matchText } from "../tables";

export const userRoutes = defineCollectionRoutes({
  entity: "user",
  endpoints: userEndpoints,
  reader: createTableReader({
    table: users,
    fields: userFields,
    matchSearch: (search) => [matchText(users.name, search), matchText(users.email, search)],
    order: [desc(users.active), users.name],
  }),
  describeItem: (user) => user.name,
  insertItem: inviteUser,
  updateItem: updateUser,
  archiveItem: (context, user) => updateUser(context, user, { ...user, active: false }),
});
