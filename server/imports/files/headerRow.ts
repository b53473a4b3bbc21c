import { orderBy } from "es-toolkit";

import { normaliseColumnName } from "./sourceTable";

export const HEADER_SEARCH_ROW_COUNT = 50;

/**
 * Finds a row with several of `knownColumnNames`, or else the first full row of the table. Each of
 * `samples` is one way to read the file's first rows. Returns undefined when they have no text.
 */
export function findHeaderRow<Row extends { cells: string[] }>(
  samples: Row[][],
  knownColumnNames: string[],
): Row | undefined {
  const knownNames = new Set(knownColumnNames.map(normaliseColumnName).filter(Boolean));
  const candidates = samples.flatMap((rows) =>
    rows.map((row) => {
      const width = row.cells.length;
      const filledCells = row.cells.filter(Boolean);
      const knownCells = filledCells.filter((cell) => knownNames.has(normaliseColumnName(cell)));
      return {
        row,
        knownNameCount: knownCells.length,
        hasSeveralKnownNames: knownCells.length > 1,
        sameWidthRowCount: rows.filter(({ cells }) => width > 1 && cells.length === width).length,
        filledCellCount: filledCells.length,
      };
    }),
  );
  return orderBy(
    candidates.filter(({ filledCellCount }) => filledCellCount > 0),
    ["hasSeveralKnownNames", "sameWidthRowCount", "filledCellCount", "knownNameCount"],
    ["desc"],
  )[0]?.row;
}
