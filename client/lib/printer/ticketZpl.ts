import type { PaperWidthMm } from "@/services/printer";
import { toLatinLookAlikes } from "@shared/rules/plate";
import { drawQrCode } from "@shared/rules/qrCode";
import type { Ticket, TicketBlock, TicketTextStyle } from "@shared/rules/ticket";

import { buildFieldData } from "./fieldData";
import { measureText, wrapText } from "./textLayout";

// Every length in this file is in printer dots.
const DOTS_PER_MM = 8;
const SIDE_MARGIN = 16;
const TOP_MARGIN = 40;
const BOTTOM_MARGIN = 56;
const BLOCK_GAP = 8;
const COLUMN_GAP = 24;
const LINE_GAP = 6;
const DIVIDER = { thickness: 2, height: 16 };
const QR_CODE = { moduleSize: 5, quietZone: 20 };
/** The firmware moves a QR code down by the current barcode height, so the ticket sets it. */
const BARCODE_HEIGHT = 10;

interface TextFormat {
  fontSize: number;
  alignment: "L" | "C" | "R";
}

const TEXT_FORMATS: Record<TicketTextStyle, TextFormat> = {
  title: { fontSize: 44, alignment: "C" },
  plate: { fontSize: 84, alignment: "C" },
  emphasis: { fontSize: 30, alignment: "C" },
  body: { fontSize: 26, alignment: "C" },
  smallPrint: { fontSize: 22, alignment: "L" },
};

const FIELD_FONT_SIZES = { field: { label: 24, value: 28 }, total: { label: 34, value: 60 } };
/** The distance from the top of a line to its baseline, as a fraction of the font size. */
const BASELINE_RATIO = 0.75;

/** The area that is left for a block: the width between the margins, from `top` downwards. */
interface Area {
  top: number;
  width: number;
}

interface Layout {
  commands: string[];
  height: number;
}

function layOutText(text: string, format: TextFormat, { top, width }: Area): Layout {
  const { fontSize, alignment } = format;
  const lineHeight = fontSize + LINE_GAP;
  const alignmentCommand = alignment === "L" ? "" : `^FB${width},1,0,${alignment}`;
  const commands = wrapText(text, fontSize, width).map((line, index) => {
    const origin = `^FO${SIDE_MARGIN},${top + index * lineHeight}`;
    return `${origin}^A0N,${fontSize},${fontSize}${alignmentCommand}${buildFieldData(line)}`;
  });
  return { commands, height: commands.length * lineHeight };
}

/** A wide plate gets a smaller font instead of a second line. */
function layOutPlate(plate: string, area: Area): Layout {
  const { fontSize, alignment } = TEXT_FORMATS.plate;
  const scale = Math.min(1, area.width / measureText(plate, fontSize));
  return layOutText(plate, { fontSize: Math.floor(fontSize * scale), alignment }, area);
}

/** A value that does not fit beside its label goes below it. */
function layOutField(block: Extract<TicketBlock, { label: string }>, area: Area): Layout {
  const fontSizes = FIELD_FONT_SIZES[block.type];
  const textWidth =
    measureText(block.label, fontSizes.label) + measureText(block.value, fontSizes.value);
  const isSingleLine = textWidth + COLUMN_GAP <= area.width;
  const baselineOffset = Math.round((fontSizes.value - fontSizes.label) * BASELINE_RATIO);

  const label = layOutText(
    block.label,
    { fontSize: fontSizes.label, alignment: "L" },
    { ...area, top: area.top + baselineOffset },
  );
  const valueOffset = isSingleLine ? 0 : baselineOffset + label.height;
  const value = layOutText(
    block.value,
    { fontSize: fontSizes.value, alignment: isSingleLine ? "R" : "L" },
    { ...area, top: area.top + valueOffset },
  );
  return { commands: [...label.commands, ...value.commands], height: valueOffset + value.height };
}

function layOutQrCode(url: string, { top, width }: Area): Layout {
  const size = drawQrCode(url).moduleCount * QR_CODE.moduleSize;
  const origin = `^FO${SIDE_MARGIN + Math.round((width - size) / 2)},${top}`;
  // `MA,` selects error correction level M and automatic encoding.
  const field = `^BQN,2,${QR_CODE.moduleSize}${buildFieldData(`MA,${url}`)}`;
  return {
    commands: [`^BY2,3,${BARCODE_HEIGHT}${origin}${field}`],
    height: BARCODE_HEIGHT + size + QR_CODE.quietZone,
  };
}

function layOutDivider({ top, width }: Area): Layout {
  const { thickness, height } = DIVIDER;
  return { commands: [`^FO${SIDE_MARGIN},${top}^GB${width},${thickness},${thickness}^FS`], height };
}

function layOutBlock(block: TicketBlock, area: Area): Layout {
  switch (block.type) {
    case "text":
      return block.style === "plate"
        ? layOutPlate(toLatinLookAlikes(block.text), area)
        : layOutText(block.text, TEXT_FORMATS[block.style], area);
    case "field":
    case "total":
      return layOutField(block, area);
    case "qrCode":
      return layOutQrCode(block.url, area);
    case "divider":
      return layOutDivider(area);
  }
}

/** Returns one ZPL format for continuous paper, in ASCII, with one field on each line. */
export function buildTicketZpl(
  ticket: Ticket,
  paperWidthMm: PaperWidthMm,
): { zpl: string; lengthDots: number } {
  const paperWidth = paperWidthMm * DOTS_PER_MM;
  const commands: string[] = [];
  let top = TOP_MARGIN;
  for (const block of ticket) {
    const layout = layOutBlock(block, { top, width: paperWidth - 2 * SIDE_MARGIN });
    commands.push(...layout.commands);
    top += layout.height + BLOCK_GAP;
  }

  const lengthDots = top + BOTTOM_MARGIN;
  const header = `^XA^CI28^PW${paperWidth}^MNN^LL${lengthDots}^LH0,0`;
  return { zpl: [header, ...commands, "^PQ1^XZ"].join("\n"), lengthDots };
}
