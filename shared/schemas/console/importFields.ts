export const IMPORT_ENTITIES = ["zones", "violation-codes", "permits", "whitelist"] as const;
export type ImportEntity = (typeof IMPORT_ENTITIES)[number];

export const IMPORT_NOUNS: Record<ImportEntity, [singular: string, plural: string]> = {
  zones: ["zone", "zones"],
  "violation-codes": ["violation code", "violation codes"],
  permits: ["permit", "permits"],
  whitelist: ["whitelist entry", "whitelist entries"],
};

export interface ImportField {
  /** The key in `columnMapping` and `fixedValues`. */
  name: string;
  label: string;
  isOptional?: true;
  /** Other column names that suggest this field, best first. Case and punctuation are ignored. */
  aliases: string[];
}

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
    aliases: ["plate region", "plate state", "state", "country"],
  },
  {
    name: "zoneIds",
    label: "Zones",
    aliases: ["zone", "zone names", "zone name", "zone id", "site", "location"],
  },
];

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
    {
      name: "validFrom",
      label: "Valid from",
      aliases: ["start date", "first day", "starts", "start", "from"],
    },
    VALID_TO_FIELD,
  ],
  whitelist: [
    ...VEHICLE_FIELDS,
    { name: "reason", label: "Reason", aliases: ["description", "notes", "note", "comment"] },
    { ...VALID_TO_FIELD, isOptional: true },
  ],
};
