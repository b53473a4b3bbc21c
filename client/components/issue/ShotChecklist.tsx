import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Badge, type BadgeProps } from "@/components/ui/Badge";
import { Row } from "@/components/ui/Layout";
import { SPACE } from "@/constants/theme";
import { SUGGESTED_SHOTS } from "@/lib/issue/evidenceShots";

function getAppearance(shotIndex: number, photoIndex: number): Omit<BadgeProps, "label"> {
  if (shotIndex < photoIndex) return { tone: "success", icon: "check" };
  return shotIndex === photoIndex
    ? { tone: "primary", icon: "camera" }
    : { tone: "foregroundMuted" };
}

/** Sits under the shutter, which also keeps a double tap on Done away from the Issue button. */
export function ShotChecklist({ photoIndex }: { photoIndex: number }): ReactNode {
  return (
    <Row canWrap justify="center" style={styles.row}>
      {SUGGESTED_SHOTS.map(({ label }, shotIndex) => (
        <Badge key={label} label={label} {...getAppearance(shotIndex, photoIndex)} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { marginTop: SPACE.lg } });
