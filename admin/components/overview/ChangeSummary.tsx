import { Group } from "@mantine/core";
import type { ReactNode } from "react";
import { Archive, Edit2, type Icon, Plus, RotateCcw, Trash2, Upload } from "react-feather";

import type { AuditAction, AuditEntry } from "@shared/schemas/console/auditEntries";

import { describeChange } from "../../lib/auditText";
import type { Tone } from "../../theme/theme";
import { DetailText } from "../ui/DetailText";
import { IconTile } from "../ui/IconTile";

const ACTION_TILES: Record<AuditAction, { icon: Icon; tone: Tone }> = {
  created: { icon: Plus, tone: "success" },
  updated: { icon: Edit2, tone: "primary" },
  archived: { icon: Archive, tone: "danger" },
  restored: { icon: RotateCcw, tone: "success" },
  erased: { icon: Trash2, tone: "danger" },
  imported: { icon: Upload, tone: "warning" },
  import_undone: { icon: RotateCcw, tone: "warning" },
};

export function ChangeSummary({
  entry,
  detail,
}: {
  entry: AuditEntry;
  detail: ReactNode;
}): ReactNode {
  return (
    <Group gap="sm" wrap="nowrap" align="flex-start">
      <IconTile {...ACTION_TILES[entry.action]} />
      <DetailText title={describeChange(entry)} detail={detail} />
    </Group>
  );
}
