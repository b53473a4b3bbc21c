import { desc, not } from "drizzle-orm";

import { userEndpoints } from "@shared/schemas/console/users";

import { users } from "../../db/schema";
import { userFields } from "../../features/accounts/userFields";
import { inviteUser, setUsersActive, updateUser } from "../../features/accounts/users";
import { selectEmailStatus } from "../../mail/emailQueue";
import { defineCollectionRoutes } from "../collection";
import { createTableReader, matchText } from "../tables";

export const userRoutes = defineCollectionRoutes({
  entity: "user",
  endpoints: userEndpoints,
  reader: createTableReader({
    table: users,
    fields: {
      ...userFields,
      hasSignedIn: users.hasSignedIn,
      invitationStatus: selectEmailStatus({ kind: "invitation", userId: users.id }),
    },
    isArchived: not(users.active),
    listedState: "any",
    matchSearch: (search) => [matchText(users.name, search), matchText(users.email, search)],
    order: [desc(users.active), users.name],
  }),
  describeItem: (user) => user.name,
  insertItem: inviteUser,
  updateItem: updateUser,
  archiveItems: (context, ids) => setUsersActive(context, ids, false),
  restoreItems: (context, ids) => setUsersActive(context, ids, true),
});
