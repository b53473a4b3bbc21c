import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, SPACE } from "@/constants/theme";

import { IconButton } from "./IconButton";
import { Column, Row } from "./Layout";
import { MAX_CELL_FONT_SCALE, Text } from "./Text";

interface StackHeaderProps {
  title: string;
  /** Replaces the back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The header of a pushed screen: a back button and a centred title. */
export function StackHeader({ title, leading, trailing }: StackHeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Row style={styles.stackHeader}>
      {leading ?? (
        <IconButton
          icon="chevron-left"
          accessibilityLabel="Back"
          onPress={() => navigation.goBack()}
        />
      )}
      <Text
        role="heading"
        variant="title"
        align="center"
        numberOfLines={1}
        style={styles.stackTitle}
      >
        {title}
      </Text>
      <View style={styles.trailing}>{trailing}</View>
    </Row>
  );
}

interface TabHeaderProps {
  title: string;
  /** A short line above the title. */
  caption?: string;
  trailing?: ReactNode;
}

/** The header of a tab: a large title. */
export function TabHeader({ title, caption, trailing }: TabHeaderProps): ReactNode {
  return (
    <Row gap="md" style={styles.tabHeader}>
      <Column isFlexible>
        {caption !== undefined && (
          <Text variant="detail" colour="foregroundMuted" numberOfLines={1}>
            {caption}
          </Text>
        )}
        <Text
          role="heading"
          variant="display"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        >
          {title}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  stackHeader: { minHeight: 52, paddingHorizontal: SPACE.xs },
  stackTitle: { flex: 1, fontSize: 18 },
  trailing: { minWidth: MIN_TOUCH_SIZE },
  tabHeader: {
    minHeight: 56,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xs,
  },
});
