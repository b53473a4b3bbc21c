import { formatCount } from "../../format/text";

export const IMPORT_ENTITIES = [
  "zones",
  "violation-codes",
  "permits",
  "whitelist",
  "staff",
  "charge-payments",
] as const;
export type ImportEntity = (typeof IMPORT_ENTITIES)[number];

export const IMPORT_NOUNS: Record<ImportEntity, [singular: string, plural: string]> = {
  zones: ["zone", "zones"],
  "violation-codes": ["violation code", "violation codes"],
  permits: ["permit", "permits"],
  whitelist: ["whitelist entry", "whitelist entries"],
  staff: ["staff member", "staff members"],
  "charge-payments": ["payment", "payments"],
};

/** `1 permit` or `5,000 permits` */
export function formatRecordCount(entity: ImportEntity, count: number): string {
  return formatCount(count, ...IMPORT_NOUNS[entity]);
}

export interface ImportField {
  /** The key in `columnMapping` and `fixedValues`. */
  name: string;
  label: string;
  isOptional?: true;
  /** Other column names that suggest this field, best first. Case and punctuation are ignored. */
  aliases: string[];
}

const ZONES_FIELD: ImportField = {
  name: "zoneIds",
  label: "Zones",
  aliases: ["zone", "zone names", "zone name", "zone id", "site", "location"],
};

/** It decides whether a row applies, and is not a value of the record. */
export const STATUS_FIELD: ImportField = {
  name: "status",
  label: "Status",
  isOptional: true,
  aliases: ["permit status", "permit state", "current status", "state", "active", "is active"],
};

const VEHICLE_FIELDS: ImportField[] = [
  {
    name: "plate",
    label: "Plate",
    aliases: [
      "licence plate",
      "license plate",
      "number plate",
      "plate number",
      "vrm",
      "vrn",
      "registration",
      "registration number",
      "vehicle registration",
      "reg",
    ],
  },
  {
    name: "region",
    label: "Region",
    isOptional: true,
    aliases: ["plate region", "plate state", "registration state", "province", "state", "country"],
  },
  ZONES_FIELD,
];

const VALID_FROM_FIELD: ImportField = {
  name: "validFrom",
  label: "Valid from",
  aliases: ["start date", "first day", "starts", "start", "from"],
};

const VALID_TO_FIELD: ImportField = {
  name: "validTo",
  label: "Valid to",
  aliases: [
    "valid until",
    "valid till",
    "valid through",
    "last day",
    "end date",
    "expiry date",
    "expiration date",
    "expiry",
    "expires",
    "expires on",
    "ends",
    "until",
    "end",
    "to",
  ],
};

export const IMPORT_FIELDS: Record<ImportEntity, ImportField[]> = {
  zones: [{ name: "name", label: "Name", aliases: ["zone name", "zone", "title", "label"] }],
  "violation-codes": [
    { name: "code", label: "Code", aliases: ["violation code", "contravention code"] },
    {
      name: "description",
      label: "Description",
      aliases: ["violation description", "definition", "violation", "contravention", "reason"],
    },
    {
      name: "amount",
      label: "Amount",
      aliases: ["fine amount", "fine", "penalty", "charge", "fee"],
    },
    {
      name: "observationMinutes",
      label: "Observation minutes",
      isOptional: true,
      aliases: ["observation period", "observation time", "observation"],
    },
  ],
  permits: [
    ...VEHICLE_FIELDS,
    { name: "type", label: "Permit type", aliases: ["category"] },
    VALID_FROM_FIELD,
    VALID_TO_FIELD,
    {
      name: "permitNumber",
      label: "Permit number",
      isOptional: true,
      aliases: ["permit no", "permit id", "permit reference", "permit ref"],
    },
    STATUS_FIELD,
  ],
  whitelist: [
    ...VEHICLE_FIELDS,
    { name: "reason", label: "Reason", aliases: ["description", "notes", "note", "comment"] },
    { ...VALID_FROM_FIELD, isOptional: true },
    { ...VALID_TO_FIELD, isOptional: true },
    STATUS_FIELD,
  ],
  "charge-payments": [
    {
      name: "reference",
      label: "Reference",
      aliases: [
        "charge reference",
        "pcn",
        "pcn number",
        "notice number",
        "ticket number",
        "citation number",
        "ref",
      ],
    },
    { name: "amount", label: "Amount", aliases: ["amount paid", "paid", "value", "total"] },
    {
      name: "paidAt",
      label: "Date paid",
      aliases: ["payment date", "paid on", "transaction date", "date"],
    },
    {
      name: "transactionId",
      label: "Transaction ID",
      isOptional: true,
      aliases: ["payment id", "receipt number", "transaction"],
    },
  ],
  staff: [
    { name: "name", label: "Name", aliases: ["full name", "staff name", "employee name"] },
    { name: "email", label: "Email", aliases: ["email address", "work email"] },
    { name: "role", label: "Role", aliases: ["access", "job title", "position"] },
    { ...ZONES_FIELD, isOptional: true },
    STATUS_FIELD,
  ],
};

/** The fields that are values of the record. */
export function listRecordFields(entity: ImportEntity): ImportField[] {
  return IMPORT_FIELDS[entity].filter((field) => field !== STATUS_FIELD);
}
