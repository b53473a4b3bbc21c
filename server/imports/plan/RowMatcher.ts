import { hash } from "node:crypto";

import { forEachYielding } from "../forEachYielding";
import type { FileRow, KeyFunction, StoredRecord } from "../importers/importer";

export interface RowMatch<Values> {
  row: FileRow<Values>;
  record: StoredRecord<Values>;
}

/** Pairs each row with at most one stored record, and each record with at most one row. */
export class RowMatcher<Values> {
  readonly matches: RowMatch<Values>[] = [];

  constructor(
    public unmatchedRows: FileRow<Values>[],
    readonly unmatchedRecords: Set<StoredRecord<Values>>,
  ) {}

  /** Pairs those that are still unmatched and have equal keys. Call it with the best key first. */
  async matchByKey(
    getKey: KeyFunction<Values>,
    isCandidate: (record: StoredRecord<Values>) => boolean,
  ): Promise<void> {
    if (this.unmatchedRows.length === 0) return;
    // A digest takes a fraction of the memory of a concatenated key.
    const getDigest: KeyFunction<Values> = (values) => {
      const key = getKey(values);
      return key && hash("sha256", key, "base64");
    };
    const recordsByKey = new Map<string | undefined, StoredRecord<Values>[]>();
    await forEachYielding(this.unmatchedRecords, (record) => {
      const key = isCandidate(record) ? getDigest(record.values) : undefined;
      if (key === undefined) return;
      const records = recordsByKey.get(key);
      if (records) records.push(record);
      else recordsByKey.set(key, [record]);
    });
    if (recordsByKey.size === 0) return;

    const remainingRows: FileRow<Values>[] = [];
    await forEachYielding(this.unmatchedRows, (row) => {
      const record = recordsByKey.get(getDigest(row.values))?.pop();
      if (record) {
        this.matches.push({ row, record });
        this.unmatchedRecords.delete(record);
      } else {
        remainingRows.push(row);
      }
    });
    this.unmatchedRows = remainingRows;
  }
}
