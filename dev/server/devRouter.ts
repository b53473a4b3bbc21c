import { Eta } from "eta";
import { json, Router } from "express";
import { z } from "zod";

import type { ScopedDatabase } from "@server/db/ScopedDatabase";
import { createFlags } from "@server/features/queue/service";

import type { Inbox } from "./inbox";
import { renderTicketImage } from "./ticketImage";
import { buildRandomFlag } from "../seed/flags";
import { TEST_LOGINS } from "../seed/staff";

/** The routes behind the dev panel. `db` is scoped to the seeded operator. */
export function createDevRouter(db: ScopedDatabase, inbox: Inbox): Router {
  const eta = new Eta({ views: __dirname });
  const router = Router();

  router.get("/inbox", (_request, response) => {
    response.format({
      html: () =>
        response.send(eta.render("inbox", { emails: inbox.emails, testLogins: TEST_LOGINS })),
      json: () => response.json(inbox.emails),
    });
  });

  router.post("/flags", async (_request, response) => {
    response.json(await createFlags(db, [buildRandomFlag("Market Square")]));
  });

  router.post("/ticket-image", json(), async (request, response) => {
    const { zpl } = z.object({ zpl: z.string() }).parse(request.body);
    response.type("png").send(await renderTicketImage(zpl));
  });

  return router;
}
