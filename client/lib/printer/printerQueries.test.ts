import {
  BATTERY_PERCENT_QUERY,
  ERROR_STATUS_QUERY,
  ETX,
  HOST_STATUS_QUERY,
  type PrinterQuery,
  STX,
} from "./printerQueries";

function parseReply<Result>(query: PrinterQuery<Result>, reply: string): Result | "incomplete" {
  const match = query.replyPattern.exec(reply);
  return match ? query.parseReply(match.slice(1)) : "incomplete";
}

function buildFrames(...frames: string[]): string {
  return frames.map((frame) => `${STX}${frame}${ETX}\r\n`).join("");
}

describe("ERROR_STATUS_QUERY", () => {
  it.each([
    ["0 00000000 00000000", null],
    ["1 00000000 00010001", "paperOut"],
    ["1 00000000 00010004", "headOpen"],
    ["1 00000000 00010005", "headOpen"],
    ["1 00000000 00000010", "overheated"],
    ["1 00000000 00010000", "notReady"],
  ])("reads errors %s as fault %s", (errors, expectedFault) => {
    const reply = buildFrames(
      `\r\n\r\n  PRINTER STATUS  \r\n   ERRORS:         ${errors}  \r\n   WARNINGS:       0 00000000 00000000  \r\n`,
    );

    expect(parseReply(ERROR_STATUS_QUERY, reply)).toEqual({ fault: expectedFault });
  });
});

describe("HOST_STATUS_QUERY", () => {
  const FIRST_FRAME = "159,0,0,0364,000,0,0,0,000,0,0,0";
  const SECOND_FRAME = "000,0,0,0,0,1,4,0,00000000,1,000";

  it("reads an empty buffer as idle", () => {
    const reply = buildFrames(FIRST_FRAME, SECOND_FRAME, "0000,0");

    expect(parseReply(HOST_STATUS_QUERY, reply)).toEqual({ isIdle: true });
  });

  it.each([
    ["buffered formats", "030,0,1,0212,015,0,0,0,000,0,0,0", SECOND_FRAME],
    ["a partial format", "159,0,0,0364,000,0,0,1,000,0,0,0", SECOND_FRAME],
    ["a remaining label", FIRST_FRAME, "000,0,0,0,0,K,4,0,00000001,1,000"],
  ])("reads %s as busy", (_condition, firstFrame, secondFrame) => {
    const reply = buildFrames(firstFrame, secondFrame, "0000,0");

    expect(parseReply(HOST_STATUS_QUERY, reply)).toEqual({ isIdle: false });
  });

  it("waits for the third frame", () => {
    expect(parseReply(HOST_STATUS_QUERY, buildFrames(FIRST_FRAME, SECOND_FRAME))).toBe(
      "incomplete",
    );
  });
});

describe("BATTERY_PERCENT_QUERY", () => {
  it.each([
    ['" 43% Full"', 43],
    ['"91"', 91],
    ['"100 %"', 100],
    ['"?"', null],
    ['"4', "incomplete"],
  ])("reads %s as %s", (reply, expectedResult) => {
    expect(parseReply(BATTERY_PERCENT_QUERY, reply)).toBe(expectedResult);
  });
});
