import type { Operator } from "@shared/schemas/accounts";
import type { AuditEntity } from "@shared/schemas/console/auditEntries";
import type { ImportEntity } from "@shared/schemas/console/importFields";
import type { ImportOptions, ImportProgress, PreviewRow } from "@shared/schemas/console/imports";

import type { ScopedDatabase } from "../../db/ScopedDatabase";
import type { ConsoleContext } from "../../features/changeLog/changes";
import type { ZoneName } from "../../features/zones/zoneNames";
import type { MappedTable } from "../columnMapping";

export const BATCH_SIZE = 2000;

export interface ImportSource {
  entity: ImportEntity;
  table: MappedTable;
  options: ImportOptions;
  operator: Operator;
  zones: ZoneName[];
  reportProgress: (progress: ImportProgress) => void;
}

/** What differs between the four imports. */
export interface Importer<Item> {
  entity: AuditEntity;
  /** By default, `BATCH_SIZE`. */
  batchSize?: number;
  parseRecords: (source: ImportSource, db: ScopedDatabase) => Promise<Item[]>;
  previewRecord: (record: Item, source: ImportSource) => PreviewRow;
  /** A record is not saved when a stored record, or an earlier row, has the same fingerprint. */
  getFingerprint: (record: Item) => string;
  /** Lists the stored records that could have the fingerprint of one of `records`. */
  listStoredRecords: (db: ScopedDatabase, records: Item[]) => Promise<Item[]>;
  /** Runs in a dry run only. It receives every record that would be saved. */
  listWarnings?: (db: ScopedDatabase, records: Item[], source: ImportSource) => Promise<string[]>;
  saveBatch?: (db: ScopedDatabase, records: Item[]) => Promise<unknown>;
  /** The last step of the transaction. It receives every record that was saved. */
  finishImport?: (context: ConsoleContext, records: Item[]) => Promise<unknown>;
}
