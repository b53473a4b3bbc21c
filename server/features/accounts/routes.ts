import {
  getProfileEndpoint,
  signOutEndpoint,
  startSignInEndpoint,
  verifySignInEndpoint,
} from "@shared/schemas/auth";

import { deleteSession, getProfile } from "./credentials";
import { sendSignInCode, verifySignInCode } from "./signIn";
import { defineRoute } from "../../http/defineRoute";
import { findOpenShift } from "../shifts/service";
import { publishAccessChange } from "../sync/events/publish";

export const authRoutes = [
  defineRoute(startSignInEndpoint, (context) =>
    sendSignInCode(context, context.body.email, "phone"),
  ),

  defineRoute(verifySignInEndpoint, (context) => verifySignInCode(context, context.body, "phone")),

  defineRoute(getProfileEndpoint, async ({ db, principal, config }) => ({
    ...(await getProfile(db, principal.userId, config.PUBLIC_URL)),
    shift: await findOpenShift(db, principal.userId),
  })),

  defineRoute(signOutEndpoint, ({ db, principal }) =>
    db.runTransaction(async (transaction) => {
      await deleteSession(transaction, principal.sessionId);
      await publishAccessChange(transaction, principal.userId);
    }),
  ),
];
