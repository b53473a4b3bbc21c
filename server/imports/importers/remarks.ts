import { formatCount } from "@shared/format/text";

import { forEachYielding } from "../forEachYielding";

const MAX_NAMED_SUBJECT_COUNT = 5;

/**
 * Builds a question or a warning such as `AB12CDE, XY99ZZZ: <message>`, about each of `items` for
 * which `findSubject` returns a name. Returns undefined when there is none.
 */
export async function buildRemark<Item>(
  items: Iterable<Item>,
  findSubject: (item: Item) => string | false | null | undefined,
  message: string,
): Promise<string | undefined> {
  const subjects = new Set<string>();
  await forEachYielding(items, (item) => {
    const subject = findSubject(item);
    if (subject) subjects.add(subject);
  });
  if (subjects.size === 0) return undefined;

  const namedSubjects = [...subjects].slice(0, MAX_NAMED_SUBJECT_COUNT);
  const otherCount = subjects.size - namedSubjects.length;
  const suffix = otherCount > 0 ? ` and ${formatCount(otherCount, "other")}` : "";
  return `${namedSubjects.join(", ")}${suffix}: ${message}`;
}
