import { createFieldError } from "../../http/HttpError";
import type { MappedTable } from "../columnMapping";
import { forEachYielding } from "../forEachYielding";

/** Two ways in which a file can write its dates, or its amounts. */
export interface NotationChoice<Notation> {
  /** The request option with which the administrator answers `question`. */
  optionName: string;
  question: string;
  notations: readonly [Notation, Notation];
  /** Returns undefined when `text` is not valid in `notation`. */
  readValue: (text: string, notation: Notation) => string | undefined;
}

/**
 * Returns the notation of the first cell that is valid in only one. When there is no such cell and
 * the choice would change a value, it throws 400 with the question instead of guessing.
 */
export async function detectNotation<Notation>(
  table: MappedTable,
  fieldNames: string[],
  { optionName, question, notations, readValue }: NotationChoice<Notation>,
): Promise<Notation> {
  let detectedNotation: Notation | undefined;
  let ambiguousCell: string | undefined;

  await forEachYielding(table.rows, (row) => {
    for (const fieldName of fieldNames) {
      if (detectedNotation !== undefined) return;
      const text = table.getText(row, fieldName);
      const [firstValue, secondValue] = notations.map((notation) => readValue(text, notation));
      if (firstValue === secondValue) continue;
      if (secondValue === undefined) detectedNotation = notations[0];
      else if (firstValue === undefined) detectedNotation = notations[1];
      else ambiguousCell ??= `${table.describeCell(row, fieldName)}: “${text}”`;
    }
  });

  if (detectedNotation === undefined && ambiguousCell !== undefined) {
    throw createFieldError({ [optionName]: `${ambiguousCell} is ambiguous. ${question}` });
  }
  return detectedNotation ?? notations[0];
}
