import { countBy, orderBy, uniq } from "es-toolkit";

import { COMMON_MAKES } from "@/constants/vehicleMakes";
import type { Charge } from "@shared/schemas/charges";
import type { ViolationCode } from "@shared/schemas/violationCodes";
import type { Zone } from "@shared/schemas/zones";

/** Returns the makes of `charges` and the common makes, most used first. */
export function rankMakes(charges: Pick<Charge, "make">[]): string[] {
  const usedMakes = charges.map(({ make }) => make);
  const countUses = (make: string): number => usedMakes.filter((used) => used === make).length;
  return uniq([...COMMON_MAKES, ...usedMakes]).sort(
    (first, second) => countUses(second) - countUses(first),
  );
}

/** Returns the violation codes that `zone` allows, in the order of their codes. */
export function listZoneCodes(
  zone: Zone | undefined,
  violationCodes: ViolationCode[],
): ViolationCode[] {
  return violationCodes
    .filter(({ id }) => zone?.allowsAllCodes || zone?.violationCodeIds.includes(id))
    .sort((first, second) => first.code.localeCompare(second.code, "en", { numeric: true }));
}

/** Puts the codes of `observedCodeIds` first, then those that `charges` use most. */
export function rankViolationCodes(
  violationCodes: ViolationCode[],
  charges: Pick<Charge, "violationCodeId">[],
  observedCodeIds: string[],
): ViolationCode[] {
  const chargeCounts = countBy(charges, ({ violationCodeId }) => violationCodeId);
  return orderBy(
    violationCodes,
    [({ id }) => observedCodeIds.includes(id), ({ id }) => chargeCounts[id] ?? 0],
    ["desc", "desc"],
  );
}

/** Returns the first `count` of `choices`. A `selection` beyond them replaces the last. */
export function takeWithSelection<Choice>(
  choices: Choice[],
  count: number,
  selection: Choice | undefined,
): Choice[] {
  const firstChoices = choices.slice(0, count);
  if (selection === undefined || firstChoices.includes(selection)) return firstChoices;
  return [...choices.slice(0, count - 1), selection];
}
