import { Router } from "express";

import type { Dependencies } from "../../dependencies";

export function createPortalRouter(_dependencies: Dependencies): Router {
  return Router();
}
