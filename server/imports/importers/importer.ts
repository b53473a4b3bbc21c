import type { SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";

import type { Operator } from "@shared/schemas/accounts";
import type { AuditEntity } from "@shared/schemas/console/auditEntries";
import type { ImportEntity } from "@shared/schemas/console/importFields";
import type { ImportOptions, ImportProgress, PreviewRow } from "@shared/schemas/console/imports";

import type { ScopedDatabase } from "../../db/ScopedDatabase";
import type { ConsoleContext } from "../../features/changeLog/changes";
import type { ZoneName } from "../../features/zones/zoneNames";
import type { MappedTable } from "../columnMapping";

export const BATCH_SIZE = 2000;

/** The operator's data that an import needs to read and to display values. */
export interface ImportSettings {
  entity: ImportEntity;
  operator: Operator;
  zones: ZoneName[];
}

export interface ImportSource extends ImportSettings {
  table: MappedTable;
  options: ImportOptions;
  reportProgress: (progress: ImportProgress) => void;
}

export interface FileRow<Values> {
  rowIndex: number;
  /** An undefined value is one that the file does not give. An existing record keeps its own. */
  values: Values;
}

export interface RowError {
  /** Undefined for an error of the whole row. */
  fieldName?: string;
  message: string;
}

export type InvalidRow<Values> = FileRow<Partial<Values>> & { errors: RowError[] };

export interface ParsedRows<Values> {
  validRows: FileRow<Values>[];
  /** Rows with a status such as Void. */
  inactiveRows: FileRow<Partial<Values>>[];
  invalidRows: InvalidRow<Values>[];
}

export interface StoredRecord<Values> {
  id: string;
  values: Values;
  isArchived: boolean;
  /** A feed's permit or an administrator's account, which no import changes. */
  isReadOnly?: boolean;
}

export interface RecordChange<Values> {
  id: string;
  values: Values;
  /** The row that causes it, if one does. */
  rowIndex?: number;
  reason?: string;
}

export interface RecordChanges<Values> {
  added: RecordChange<Values>[];
  /** Archived records that become current again, with `values`. */
  restored: RecordChange<Values>[];
  changed: (RecordChange<Values> & { previousValues: Values })[];
  archived: RecordChange<Values>[];
}

/** Returns undefined when `values` lacks a part of the key. */
export type KeyFunction<Values> = (values: Partial<Values>) => string | undefined;

/** What differs between the kinds of import. */
export interface Importer<Values> {
  entity: AuditEntity;
  /** The number of records in one query. By default, `BATCH_SIZE`. */
  batchSize?: number;
  parseRows: (source: ImportSource, db: ScopedDatabase) => Promise<ParsedRows<Values>>;
  /** Completes the values of a new record. */
  addDefaults?: (values: Values) => Values;
  /** Gives equal text exactly for equal values. Stored checksums depend on it. */
  serializeValues: (values: Values) => string;
  createFormatter: (settings: ImportSettings) => (values: Values) => PreviewRow;

  /** The code, name, email or permit number by which a row names a record. */
  getIdentity: KeyFunction<Values>;
  /** Only permits and whitelist entries have these, because they may lack or share an identity. */
  vehicleKeys?: {
    /** Equal when two records authorise the same thing. */
    getContent: KeyFunction<Values>;
    getPlateAndPeriod: KeyFunction<Values>;
    getPlate: KeyFunction<Values>;
  };

  idColumn: PgColumn;
  selectRecords: (
    db: ScopedDatabase,
    condition: SQL | undefined,
  ) => Promise<StoredRecord<Values>[]>;
  /** Selects the records that `rows` could match. Any archived one that it selects is restored. */
  matchRelatedRecords: (rows: Partial<Values>[]) => SQL | undefined;

  /** Describes implausible values, which are saved only once the administrator accepts them. */
  listQuestions: (
    changes: RecordChanges<Values>,
    source: ImportSource,
  ) => Promise<string[]> | string[];
  /** Runs in previews only. `otherRecords` are related records that stay as they are. */
  listWarnings?: (
    db: ScopedDatabase,
    changes: RecordChanges<Values> & { otherRecords?: StoredRecord<Values>[] },
    settings: ImportSettings,
  ) => Promise<string[]> | string[];
  /** The last step of the transaction. */
  saveChanges: (
    context: ConsoleContext,
    changes: RecordChanges<Values>,
    importId: string,
  ) => Promise<unknown>;
}
