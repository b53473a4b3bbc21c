import { CellError } from "./cells";

const ACTIVE_STATUS =
  /^(|active|valid|current|live|issued|approved|granted|renewed|enabled|yes|y|true|1)$/i;
const INACTIVE_STATUS =
  /^(void(ed)?|cancell?ed|revoked|suspended|inactive|invalid|expired|lapsed|withdrawn|surrendered|refunded|rejected|refused|declined|pending|lost|stolen|replaced|terminated|closed|deleted|archived|disabled|deactivated|left|no|n|false|0)$/i;

export function isStatusText(text: string): boolean {
  return ACTIVE_STATUS.test(text) || INACTIVE_STATUS.test(text);
}

/** Returns whether a row with this status applies. An unknown status is an error, never a guess. */
export function parseStatus(text: string): boolean {
  const status = text.normalize("NFKC");
  if (isStatusText(status)) return ACTIVE_STATUS.test(status);
  throw new CellError("Enter a status such as Active, Void, Cancelled or Suspended");
}
