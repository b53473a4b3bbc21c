import type { ReactNode } from "react";

import type { BadgeProps } from "@/components/ui/Badge";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Layout";
import { MAX_CELL_FONT_SCALE, Text } from "@/components/ui/Text";
import type { UploadState } from "@/lib/charges/chargeSync";

export const UPLOAD_STATE_APPEARANCES: Record<UploadState, Required<BadgeProps>> = {
  pending: { label: "Pending", tone: "warning", icon: "clock" },
  uploaded: { label: "Uploaded", tone: "success", icon: "check" },
  failed: { label: "Not sent", tone: "danger", icon: "alert-circle" },
  absent: { label: "Missing", tone: "foregroundMuted", icon: "slash" },
};

export function UploadStateLabel({ uploadState }: { uploadState: UploadState }): ReactNode {
  const { label, tone, icon } = UPLOAD_STATE_APPEARANCES[uploadState];
  return (
    <Row gap="xs" justify="center">
      <Icon name={icon} size={14} colour={tone} />
      <Text variant="badge" colour={tone} maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
        {label}
      </Text>
    </Row>
  );
}
