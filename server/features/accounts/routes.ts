import {
  getProfileEndpoint,
  signOutEndpoint,
  startSignInEndpoint,
  verifySignInEndpoint,
} from "@shared/schemas/auth";

import { deleteSession, getProfile } from "./credentials";
import { sendSignInCode, verifySignInCode } from "./signIn";
import { defineRoute } from "../../http/defineRoute";
import { publishAccessChange } from "../sync/events/publish";

export const authRoutes = [
  defineRoute(startSignInEndpoint, (context) =>
    sendSignInCode(context, context.body.email, "phone"),
  ),

  defineRoute(verifySignInEndpoint, (context) => verifySignInCode(context, context.body, "phone")),

  defineRoute(getProfileEndpoint, ({ db, principal, config }) =>
    getProfile(db, principal.userId, config.PUBLIC_URL),
  ),

  defineRoute(signOutEndpoint, ({ db, principal }) =>
    db.runTransaction(async (transaction) => {
      await deleteSession(transaction, principal.sessionId);
      await publishAccessChange(transaction, principal.userId);
    }),
  ),
];
