import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { SPACE } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import { encodeQrCode } from "@/lib/printer/qrCode";

const MODULE_SIZE = 3;

/** Stands on paper, whose white margin a scanner needs. */
export function QrCode({ url }: { url: string }): ReactNode {
  const { onPaper } = usePalette();
  const rows = encodeQrCode(url);
  const size = rows.length * MODULE_SIZE;
  const path = rows
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : "")))
    .join("");

  return (
    <View accessible role="img" aria-label="QR code for the portal" style={styles.frame}>
      <Svg width={size} height={size} viewBox={`0 0 ${rows.length} ${rows.length}`}>
        <Path d={path} fill={onPaper} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignSelf: "center", padding: SPACE.xs } });
