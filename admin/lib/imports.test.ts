import { type ImportChoices, type ImportDraft, inheritMapping } from "./imports";

const SUGGESTED_CHOICES = { columnMapping: { amount: null }, fixedValues: {} };
const EDITED_CHOICES = {
  columnMapping: { amount: "Fine" },
  fixedValues: { description: "Unpaid" },
};

function buildDraft(columnName: string, choices: ImportChoices): ImportDraft {
  const columns = [{ name: columnName, sampleValues: [] }];
  return {
    entity: "violation-codes",
    file: new File([], "codes.csv"),
    summary: { rowCount: 1, columns, columnMapping: SUGGESTED_CHOICES.columnMapping },
    choices,
  };
}

describe("inheritMapping", () => {
  const draft = buildDraft("Fine", SUGGESTED_CHOICES);

  it("keeps the mapping of a previous file with the same columns", () => {
    const previousDraft = buildDraft("Fine", EDITED_CHOICES);

    expect(inheritMapping(draft, previousDraft).choices).toEqual(EDITED_CHOICES);
  });

  it("ignores a previous file with other columns", () => {
    const previousDraft = buildDraft("Penalty", EDITED_CHOICES);

    expect(inheritMapping(draft, previousDraft).choices).toEqual(SUGGESTED_CHOICES);
  });

  it("does not keep the date order, which saving the file can change", () => {
    const previousDraft = buildDraft("Fine", { ...EDITED_CHOICES, dateOrder: "day_first" });

    expect(inheritMapping(draft, previousDraft).choices.dateOrder).toBeUndefined();
  });
});
