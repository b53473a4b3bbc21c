import type { RecognisedLine } from "@/services/camera";

/** Two parts of one plate have similar heights. */
const MIN_PART_HEIGHT_RATIO = 0.7;

type Box = RecognisedLine["boundingBox"];

/** One to three recognised lines that may form one plate, in reading order. */
export interface LineGroup extends RecognisedLine {
  lines: RecognisedLine[];
}

/** Whether `second` is the lower or the right-hand part of a plate that starts with `first`. */
function isContinuation(first: Box, second: Box): boolean {
  const height = Math.max(first.height, second.height);
  if (Math.min(first.height, second.height) < height * MIN_PART_HEIGHT_RATIO) return false;

  const union = uniteBoxes(first, second);
  const horizontalGap = union.width - first.width - second.width;
  const verticalGap = union.height - first.height - second.height;
  // The boxes of tilted rows overlap vertically, so only the horizontal overlap identifies rows.
  const isStacked = -horizontalGap > Math.min(first.width, second.width) / 2;
  return isStacked
    ? second.y > first.y && verticalGap < height
    : second.x > first.x && verticalGap < 0 && horizontalGap < height;
}

function uniteBoxes(first: Box, second: Box): Box {
  const x = Math.min(first.x, second.x);
  const y = Math.min(first.y, second.y);
  return {
    x,
    y,
    width: Math.max(first.x + first.width, second.x + second.width) - x,
    height: Math.max(first.y + first.height, second.y + second.height) - y,
  };
}

function joinGroups(firstGroups: LineGroup[], secondGroups: LineGroup[]): LineGroup[] {
  return firstGroups.flatMap((first) =>
    secondGroups
      .filter((second) => !second.lines.some((line) => first.lines.includes(line)))
      .filter((second) => isContinuation(first.boundingBox, second.boundingBox))
      .map((second) => ({
        text: `${first.text} ${second.text}`,
        boundingBox: uniteBoxes(first.boundingBox, second.boundingBox),
        lines: [...first.lines, ...second.lines],
      })),
  );
}

/** Returns each of `lines` alone, and each two or three of them that adjoin. */
export function listLineGroups(lines: RecognisedLine[]): LineGroup[] {
  const singles = lines.map((line) => ({ ...line, lines: [line] }));
  const pairs = joinGroups(singles, singles);
  return [...singles, ...pairs, ...joinGroups(pairs, singles), ...joinGroups(singles, pairs)];
}
