import { z } from "zod";

import { plateSchema, timestampSchema } from "@shared/schemas/common";

const MAX_RECENT_LOOKUP_COUNT = 10;

export const recentLookupsSchema = z.array(z.object({ plate: plateSchema, at: timestampSchema }));
export type RecentLookup = z.infer<typeof recentLookupsSchema>[number];

/** Puts `lookup` first. A plate that is being typed or deleted counts once, in its longest form. */
export function addRecentLookup(lookups: RecentLookup[], lookup: RecentLookup): RecentLookup[] {
  const newestPlate = lookups[0]?.plate;
  if (newestPlate !== lookup.plate && newestPlate?.startsWith(lookup.plate)) return lookups;

  const isSuperseded = ({ plate }: RecentLookup): boolean =>
    plate === lookup.plate || (plate === newestPlate && lookup.plate.startsWith(plate));
  const otherLookups = lookups.filter((earlierLookup) => !isSuperseded(earlierLookup));
  return [lookup, ...otherLookups].slice(0, MAX_RECENT_LOOKUP_COUNT);
}
