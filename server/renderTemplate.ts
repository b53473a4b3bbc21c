import { Eta } from "eta";

import { TEMPLATES_DIRECTORY } from "./paths";

const eta = new Eta({ views: TEMPLATES_DIRECTORY, cache: true });

/** Renders `server/templates/<name>.eta`. `<%= value %>` escapes HTML. */
export function renderTemplate(name: string, data: object): string {
  return eta.render(name, data);
}
