import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";

interface QuotationProps {
  text: string;
  /** Shows two lines of smaller text, for a list. */
  isExcerpt?: boolean;
}

/** The words of a motorist, an officer or a supervisor. */
export function Quotation({ text, isExcerpt = false }: QuotationProps): ReactNode {
  return (
    <View style={[styles.container, { backgroundColor: usePalette().surfaceRaised }]}>
      {isExcerpt ? (
        <Text variant="detail" numberOfLines={2}>
          {text}
        </Text>
      ) : (
        <Text selectable>{text}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { padding: SPACE.md, borderRadius: RADIUS.tile } });
