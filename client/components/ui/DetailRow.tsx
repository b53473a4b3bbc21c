import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Row } from "./Layout";
import { Text } from "./Text";

export function DetailRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row accessible gap="lg" align="baseline">
      <Text variant="detail" colour="foregroundMuted" style={styles.label}>
        {label}
      </Text>
      <Text variant="bodyStrong" align="right" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 0, maxWidth: "50%" },
  value: { flex: 1, fontSize: 15 },
});
