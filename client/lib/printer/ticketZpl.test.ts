import { renderTicketImage } from "@dev/server/ticketImage";
import { buildTicket, type Ticket } from "@shared/rules/ticket";
import { buildCharge, buildOperator } from "@test/factories/entities";
import { countDarkPixels, readQrCode } from "@test/support/readImage";

import { buildTicketZpl } from "./ticketZpl";

const PAPER_WIDTH_DOTS = 576;
const FIELD_PITCH_DOTS = 100;

const operator = buildOperator();
const worstCaseCharge = buildCharge({
  id: "3d2b3eb4-e553-42a4-8377-33ac03f26226",
  issuedAt: "2027-01-07T11:42:00.000Z",
  plate: "WWWWWWWWWW",
  make: "W".repeat(40),
  zoneName: "^XZ ~JR £ Ö",
  violationDescription: "Waiting where a MAXIMUM stay applies, without a permit. ".repeat(14),
});
const worstCaseTicket = buildTicket(worstCaseCharge, operator);

function renderTicket(ticket: Ticket) {
  return renderTicketImage(buildTicketZpl(ticket, 72).zpl);
}

/** Renders each field in its own row of a wide image, where none can overlap or be clipped. */
function renderFieldsSeparately(ticket: Ticket) {
  const fields = buildTicketZpl(ticket, 72).zpl.split("\n").slice(1, -1);
  const rows = fields.map((field, index) =>
    field.replace(/\^FO[\d,]+/, `^FO16,${(index + 1) * FIELD_PITCH_DOTS}`).replace(/\^FB[^^]+/, ""),
  );
  const lengthDots = (rows.length + 1) * FIELD_PITCH_DOTS;
  const size = `^PW${1.25 * PAPER_WIDTH_DOTS}^LL${lengthDots}`;
  return renderTicketImage(`^XA^CI28${size}${rows.join("")}^XZ`);
}

describe("buildTicketZpl", () => {
  it("prints a QR code that decodes to the charge's portal address", async () => {
    const qrCodeText = await readQrCode(await renderTicket(worstCaseTicket));

    expect(qrCodeText).toBe(`${operator.portalUrl}/charges/${worstCaseCharge.id}`);
  });

  it("loses no pixel of wide letters or a long description to overlap or clipping", async () => {
    const expectedPixelCount = await countDarkPixels(await renderFieldsSeparately(worstCaseTicket));

    const pixelCount = await countDarkPixels(await renderTicket(worstCaseTicket));

    expect(pixelCount).toBeGreaterThanOrEqual(expectedPixelCount);
  });

  it("sends command prefixes and non-ASCII characters as escaped text", () => {
    const { zpl } = buildTicketZpl(worstCaseTicket, 72);

    expect(zpl).toContain("^FH^FD_5EXZ _7EJR _C2_A3 _C3_96^FS");
  });

  it("keeps a plate of ten wide letters on one line", () => {
    const { zpl } = buildTicketZpl([{ type: "text", style: "plate", text: "WWWWWWWWWW" }], 72);

    expect(zpl).toContain("^FDWWWWWWWWWW^FS");
  });

  it("sets the paper width and the ticket's length before the first field", () => {
    const { zpl, lengthDots } = buildTicketZpl(worstCaseTicket, 104);

    expect(zpl.split("\n")[0]).toBe(`^XA^CI28^PW832^MNN^LL${lengthDots}^LH0,0`);
  });
});

describe("text that the printer's font lacks", () => {
  it.each([
    ["TÖLK418", "T_C3_96LK418"],
    ["ŠK482AČ", "SK482AC"],
    ["ΚΗΤ4829", "KHT4829"],
    ["苏E4K829", "SuE4K829"],
  ])("prints the plate %s as %s", (text, expectedData) => {
    expect(buildTicketZpl([{ type: "text", style: "plate", text }], 72).zpl).toContain(
      `^FD${expectedData}^FS`,
    );
  });

  it.each([
    ["Ąžuolų gatvė", "Azuolu gatve"],
    ["Οδός Λιμένος", "Odos Limenos"],
    ["₹500", "Rs500"],
  ])("prints %s as %s", (text, expectedData) => {
    expect(buildTicketZpl([{ type: "text", style: "body", text }], 72).zpl).toContain(
      `^FD${expectedData}^FS`,
    );
  });
});
