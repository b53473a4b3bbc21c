import type { Response } from "express";

import type { Operator } from "@shared/schemas/accounts";

import type { Message } from "./messages";
import { getPortalPath } from "../features/operators/portalPaths";
import { renderTemplate } from "../renderTemplate";

interface PageTarget {
  response: Response;
  /** Absent, with `slug`, on an error page for an unknown operator. */
  operator?: Operator;
  slug?: string;
}

export interface Link {
  label: string;
  path: string;
}

export function sendPage(
  { response, operator, slug }: PageTarget,
  status: number,
  templateName: "lookup" | "charge" | "dispute" | "message",
  data: object,
): void {
  const portalPath = slug && getPortalPath(slug);
  const html = renderTemplate(`portal/${templateName}`, { ...data, operator, portalPath });
  response.status(status).send(html);
}

/** The first of `links` is the page's main action. */
export function sendMessagePage(
  target: PageTarget,
  status: number,
  message: Message,
  links: Link[] = [],
): void {
  sendPage(target, status, "message", { message, links });
}
