import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { Text } from "@/components/ui/Text";
import { SPACE } from "@/constants/theme";

export function LookupShortcut(): ReactNode {
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <SpringPressable
        aria-label="Look up a plate"
        onPress={() => navigation.navigate("Lookup")}
        style={styles.field}
      >
        <Icon name="search" colour="foregroundMuted" />
        <Text colour="foregroundMuted">Look up a plate</Text>
      </SpringPressable>
      <IconButton
        icon="camera"
        colour="foregroundMuted"
        accessibilityLabel="Scan a plate to look up"
        onPress={() => navigation.navigate("Lookup", { opensScanner: true })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 0, padding: 0, paddingRight: SPACE.xs },
  field: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    minHeight: 52,
    paddingLeft: SPACE.lg,
  },
});
