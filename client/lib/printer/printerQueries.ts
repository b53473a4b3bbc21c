import type { PrinterFault } from "@/services/printer";

export interface PrinterQuery<Result> {
  command: string;
  /** Matches once the reply is complete. */
  replyPattern: RegExp;
  /** Receives the capture groups of `replyPattern`. */
  parseReply: (groups: string[]) => Result;
}

export const STX = "\x02";
export const ETX = "\x03";
const FRAME_PATTERN = `${STX}([^${STX}${ETX}]*)${ETX}\\s*`;

/** In order of precedence: an open head also sets the paper-out bit. */
const FAULT_MASKS: { fault: PrinterFault; mask: number }[] = [
  { fault: "headOpen", mask: 0x4 },
  { fault: "paperOut", mask: 0x1 },
  { fault: "overheated", mask: 0x30 },
  { fault: "notReady", mask: 0xffffffff },
];

/** Unlike `~HS`, this gets a reply while the paper is out or the head is open. */
export const ERROR_STATUS_QUERY: PrinterQuery<{ fault: PrinterFault | null }> = {
  command: "~HQES",
  replyPattern: new RegExp(`ERRORS:\\s+\\d\\s+\\w{8}\\s+(\\w{8})[^${ETX}]*${ETX}`),
  parseReply: ([lowWord = ""]) => {
    const errorBits = Number.parseInt(lowWord, 16);
    return { fault: FAULT_MASKS.find(({ mask }) => (errorBits & mask) !== 0)?.fault ?? null };
  },
};

const BUFFERED_FORMAT_COUNT_INDEX = 4;
const PARTIAL_FORMAT_INDEX = 7;
const REMAINING_LABEL_COUNT_INDEX = 8;

export const HOST_STATUS_QUERY: PrinterQuery<{ isIdle: boolean }> = {
  command: "~HS",
  replyPattern: new RegExp(FRAME_PATTERN.repeat(3)),
  parseReply: ([firstFrame = "", secondFrame = ""]) => {
    const firstFields = firstFrame.split(",");
    const pendingCounts = [
      firstFields[BUFFERED_FORMAT_COUNT_INDEX],
      firstFields[PARTIAL_FORMAT_INDEX],
      secondFrame.split(",")[REMAINING_LABEL_COUNT_INDEX],
    ];
    return { isIdle: pendingCounts.every((count) => Number(count) === 0) };
  },
};

function createSettingQuery<Result>(
  name: string,
  parseValue: (value: string) => Result,
): PrinterQuery<Result> {
  return {
    command: `! U1 getvar "${name}"\r\n`,
    replyPattern: /"([^"]*)"/,
    parseReply: ([value = ""]) => parseValue(value),
  };
}

/** Accepts ` 43% Full`, `91` and `100 %`. An unknown setting reads as `?`, which gives null. */
function parseFirstInteger(value: string): number | null {
  const match = /\d+/.exec(value);
  return match ? Number(match[0]) : null;
}

export const BATTERY_PERCENT_QUERY = createSettingQuery("power.percent_full", parseFirstInteger);
export const LOW_BATTERY_QUERY = createSettingQuery("power.status", (value) => value === "low");
export const LABEL_COUNT_QUERY = createSettingQuery(
  "odometer.total_label_count",
  parseFirstInteger,
);

/** After `SELECT_ZPL_COMMAND`, the setting reads as `hybrid_xml_zpl`. */
export const ZPL_MODE_QUERY = createSettingQuery("device.languages", (value) =>
  value.includes("zpl"),
);

export const SELECT_ZPL_COMMAND = '! U1 setvar "device.languages" "zpl"\r\n';
export const CANCEL_FORMATS_COMMAND = "~JA";
