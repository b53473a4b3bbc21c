import { ETX, STX } from "@/lib/printer/printerQueries";

import type { PrinterCondition, SimulatorOptions } from "./conditions";

const NO_ERRORS = "0 00000000 00000000";
const ERRORS_BY_CONDITION: Partial<Record<PrinterCondition, string>> = {
  paperOut: "1 00000000 00010001",
  headOpen: "1 00000000 00010005",
  overheated: "1 00000000 00010010",
  paused: "1 00000000 00010000",
};

const IDLE_HOST_STATUS_FRAMES = [
  "159,0,0,0364,000,0,0,0,000,0,0,0",
  "000,0,0,0,0,1,4,0,00000000,1,000",
  "0000,0",
];

const COMMAND_PATTERN = /~HQES|~HS|~JA|! U1 .*\r\n|\^XA[^]*?\^XZ/;

/** Returns the command parser of a ZQ511: it takes received data, and returns the reply, if any. */
export function createSimulatedFirmware({
  getCondition,
  onTicketPrinted,
}: SimulatorOptions): (data: string) => string {
  let inputBuffer = "";
  let language = "line_print";
  let labelCount = 0;

  function readSetting(name: string): string {
    const isBatteryLow = getCondition() === "lowBattery";
    const settings: Record<string, string> = {
      "device.languages": language,
      "odometer.total_label_count": String(labelCount),
      "power.percent_full": isBatteryLow ? "  9% Full" : " 82% Full",
      "power.status": isBatteryLow ? "low" : "ok",
    };
    return settings[name] ?? "?";
  }

  function buildReply(command: string): string {
    const errors = ERRORS_BY_CONDITION[getCondition()];
    if (command === "~HQES") {
      const rows = ["PRINTER STATUS", `ERRORS: ${errors ?? NO_ERRORS}`, `WARNINGS: ${NO_ERRORS}`];
      return `${STX}\r\n\r\n${rows.map((row) => `  ${row}  \r\n`).join("")}${ETX}`;
    }
    if (command === "~HS" && !errors) {
      return IDLE_HOST_STATUS_FRAMES.map((frame) => `${STX}${frame}${ETX}\r\n`).join("");
    }
    const settingName = /^! U1 getvar "(.*)"/.exec(command)?.[1];
    return settingName === undefined ? "" : `"${readSetting(settingName)}"`;
  }

  function executeCommand(command: string): void {
    const canPrint = language.includes("zpl") && !ERRORS_BY_CONDITION[getCondition()];
    if (command === "~JA") {
      inputBuffer = "";
    } else if (command.startsWith('! U1 setvar "device.languages" "zpl"')) {
      language = "hybrid_xml_zpl";
    } else if (command.startsWith("^XA") && canPrint) {
      labelCount++;
      onTicketPrinted(command);
    }
  }

  return (data) => {
    inputBuffer += data;
    const command = COMMAND_PATTERN.exec(inputBuffer)?.[0];
    if (command === undefined) return "";
    inputBuffer = inputBuffer.replace(command, "");
    executeCommand(command);
    return buildReply(command);
  };
}
