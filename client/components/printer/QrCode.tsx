import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { SPACE } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import { drawQrCode } from "@shared/rules/qrCode";

const MODULE_SIZE = 3;

/** The parent must be white, because it provides the code's quiet zone. */
export function QrCode({ url }: { url: string }): ReactNode {
  const { onPaper } = usePalette();
  const { path, moduleCount } = drawQrCode(url);
  const size = moduleCount * MODULE_SIZE;

  return (
    <View accessible role="img" aria-label="QR code for the portal" style={styles.frame}>
      <Svg width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Path d={path} fill={onPaper} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignSelf: "center", padding: SPACE.xs } });
