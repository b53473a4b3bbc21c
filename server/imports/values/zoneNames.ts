import { uniq } from "es-toolkit";

import { CellError } from "./cells";
import type { ZoneName } from "../../features/zones/zoneNames";
import { cleanText } from "../files/sourceTable";

/** Whether `text` means every zone, and is not the name of one. */
export function meansAllZones(text: string, zones: ZoneName[]): boolean {
  const lowerCaseText = text.toLowerCase();
  return (
    ["all", "all zones"].includes(lowerCaseText) &&
    zones.every(({ name }) => name.toLowerCase() !== lowerCaseText)
  );
}

/** The returned function converts a list of zone names or ids to ids. */
export function createZoneListParser(zones: ZoneName[]): (text: string) => string[] {
  const zoneIdsByKey = new Map<string, string>();
  for (const { id, name } of zones) zoneIdsByKey.set(id, id).set(cleanText(name).toLowerCase(), id);

  /** A zone's own name can contain a separator, so text that is a name is not split. */
  function splitNames(text: string, separator: RegExp): string[] {
    if (zoneIdsByKey.has(text.toLowerCase())) return [text];
    return text.split(separator).map(cleanText).filter(Boolean);
  }

  function getZoneId(name: string): string {
    const zoneId = zoneIdsByKey.get(name.toLowerCase());
    if (zoneId) return zoneId;
    throw new CellError(`No zone is named “${name}”. Correct the name, or add the zone first`);
  }

  return (text) => {
    const names = splitNames(text, /[;|]/).flatMap((part) => splitNames(part, /,/));
    return uniq(names.map(getZoneId));
  };
}

/** The returned function converts zone ids to a list of names. */
export function createZoneListFormatter(zones: ZoneName[]): (zoneIds: string[]) => string {
  const namesById = new Map(zones.map(({ id, name }) => [id, name]));
  return (zoneIds) =>
    zoneIds
      .map((id) => namesById.get(id) ?? "Archived zone")
      .sort()
      .join(", ");
}
