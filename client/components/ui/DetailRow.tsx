import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SPACE } from "@/constants/theme";

import { Row } from "./Layout";
import { Text } from "./Text";

/** A `value` that does not fit beside its label moves below it and takes the full width. */
export function DetailRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row accessible canWrap gap="xxs" justify="space-between" style={styles.row}>
      <Text variant="detail" colour="foregroundMuted">
        {label}
      </Text>
      <Text variant="bodyStrong" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { columnGap: SPACE.lg }, value: { fontSize: 15 } });
