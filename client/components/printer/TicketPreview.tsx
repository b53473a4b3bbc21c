import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Line } from "react-native-svg";

import { Column, Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { FONT_FAMILIES, RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import type { Ticket, TicketBlock, TicketTextStyle } from "@shared/rules/ticket";

import { QrCode } from "./QrCode";

const TEXT_PROPS: Record<TicketTextStyle, ComponentProps<typeof Text>> = {
  title: { variant: "figure", style: { fontSize: 18, lineHeight: 22 } },
  plate: {
    allowFontScaling: false,
    style: { fontFamily: FONT_FAMILIES.plate, fontSize: 30, lineHeight: 38 },
  },
  emphasis: { variant: "detailStrong" },
  body: { variant: "detail", colour: "onPaperMuted" },
  smallPrint: { variant: "caption", colour: "onPaperMuted", align: undefined },
};

/** iOS cannot draw a dashed border on one side of a view. */
function Divider(): ReactNode {
  const { onPaperMuted } = usePalette();
  return (
    <Svg width="100%" height={1}>
      <Line x2="100%" stroke={onPaperMuted} strokeDasharray="3 3" />
    </Svg>
  );
}

function Block({ block }: { block: TicketBlock }): ReactNode {
  switch (block.type) {
    case "text":
      return (
        <Text colour="onPaper" align="center" {...TEXT_PROPS[block.style]}>
          {block.text}
        </Text>
      );
    case "field":
    case "total": {
      const isTotal = block.type === "total";
      return (
        <Row accessible canWrap justify="space-between" style={styles.field}>
          <Text
            variant={isTotal ? "bodyStrong" : "detail"}
            colour={isTotal ? "onPaper" : "onPaperMuted"}
          >
            {block.label}
          </Text>
          <Text variant={isTotal ? "display" : "detailStrong"} colour="onPaper">
            {block.value}
          </Text>
        </Row>
      );
    }
    case "qrCode":
      return <QrCode url={block.url} />;
    case "divider":
      return <Divider />;
  }
}

/** The ticket on white paper, in both colour schemes. */
export function TicketPreview({ ticket }: { ticket: Ticket }): ReactNode {
  const { paper, outline } = usePalette();
  return (
    <Column gap="sm" style={[styles.paper, { backgroundColor: paper, borderColor: outline }]}>
      {ticket.map((block, index) => (
        <Block key={index} block={block} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignSelf: "center",
    width: "100%",
    maxWidth: 320,
    padding: 20,
    borderRadius: RADIUS.badge,
    borderWidth: 1,
  },
  field: { columnGap: SPACE.lg, rowGap: 0 },
});
