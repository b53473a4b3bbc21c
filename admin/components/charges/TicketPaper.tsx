import {
  Center,
  Divider,
  Group,
  Paper,
  type PaperProps,
  Stack,
  Text,
  type TextProps,
} from "@mantine/core";
import type { ReactNode } from "react";

import { drawQrCode } from "@shared/rules/qrCode";
import type { Ticket, TicketBlock, TicketTextStyle } from "@shared/rules/ticket";

import { BreakableText } from "../ui/BreakableText";

const QR_MODULE_SIZE = 2;

const TEXT_PROPS: Record<TicketTextStyle, TextProps> = {
  title: { fz: 18, fw: 700 },
  plate: { fz: 30, fw: 700, ff: "monospace" },
  emphasis: { fz: "sm", fw: 600 },
  body: { fz: "sm" },
  smallPrint: { fz: "xs", ta: "left" },
};

function QrCode({ url }: { url: string }): ReactNode {
  const { path, moduleCount } = drawQrCode(url);
  return (
    <Center>
      <svg
        role="img"
        aria-label="QR code for the portal"
        width={moduleCount * QR_MODULE_SIZE}
        viewBox={`0 0 ${moduleCount} ${moduleCount}`}
      >
        <path d={path} />
      </svg>
    </Center>
  );
}

function TicketBlockView({ block }: { block: TicketBlock }): ReactNode {
  switch (block.type) {
    case "text":
      return (
        <Text ta="center" lh={1.35} {...TEXT_PROPS[block.style]}>
          <BreakableText text={block.text} />
        </Text>
      );
    case "field":
    case "total":
      return (
        <Group justify="space-between" gap={0}>
          <Text size="sm">{block.label}</Text>
          <Text size="sm" fz={block.type === "total" ? 28 : "sm"} fw={700}>
            {block.value}
          </Text>
        </Group>
      );
    case "qrCode":
      return <QrCode url={block.url} />;
    case "divider":
      return <Divider variant="dashed" color="var(--on-paper)" />;
  }
}

export function TicketPaper({ ticket, ...paperProps }: { ticket: Ticket } & PaperProps): ReactNode {
  return (
    <Paper
      component="section"
      aria-label="Ticket preview"
      w={340}
      maw="100%"
      p="lg"
      radius="sm"
      bg="var(--paper)"
      c="var(--on-paper)"
      {...paperProps}
    >
      <Stack gap={8} style={{ overflowWrap: "anywhere", whiteSpace: "pre-line" }}>
        {ticket.map((block, index) => (
          <TicketBlockView key={index} block={block} />
        ))}
      </Stack>
    </Paper>
  );
}
