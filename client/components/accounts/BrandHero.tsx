import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";

import { HeroCard } from "@/components/ui/HeroCard";
import { Column, Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { HERO_GRADIENTS, PALETTES, SPACE } from "@/constants/theme";
import { useIsShortWindow } from "@/hooks/ui/useIsShortWindow";

import { Logo } from "./Logo";

/** The hero is dark in both colour schemes. */
const { onHero, onHeroMuted, plate, primary } = PALETTES.dark;
const [NAVY] = HERO_GRADIENTS.navy;

function ParkedCar({ x, colour }: { x: number; colour: string }): ReactNode {
  return (
    <G transform={`translate(${x} 42)`}>
      <Path
        d="M0 34V22q0-5 5-6L16 3q3-3 7-3h33q5 0 8 3l13 13 19 4q6 1 6 8v6q0 3-3 3H3q-3 0-3-3z"
        fill={colour}
      />
      <Path d="M14 16l9-11h15v11zM43 16V5h15l11 11z" fill={NAVY} />
      <Circle cx={21} cy={37} r={6.5} fill={onHeroMuted} stroke={NAVY} strokeWidth={5} />
      <Circle cx={81} cy={37} r={6.5} fill={onHeroMuted} stroke={NAVY} strokeWidth={5} />
    </G>
  );
}

function StreetIllustration(): ReactNode {
  return (
    <Svg
      width="100%"
      height={112}
      viewBox="0 0 650 112"
      preserveAspectRatio="xMinYMax slice"
      aria-hidden
    >
      <Path
        d="M0 88V40h44V22h50v26h36V8h46v28h52V18h40v30h34V4h60v34h70V20h60v30h80V12h78v76z"
        fill={onHero}
        opacity={0.06}
      />
      <Rect y={86} width={650} height={26} fill={onHero} opacity={0.1} />
      <Path d="M0 96h650M0 103h650" stroke={plate} strokeWidth={3} />
      <Path d="M150 40v46" stroke={onHeroMuted} strokeWidth={3} />
      <Rect x={137} y={14} width={26} height={26} rx={5} fill={primary} />
      <Path d="M146 34V20h5a4 4 0 0 1 0 9h-5" fill="none" stroke={onHero} strokeWidth={3} />
      <ParkedCar x={18} colour={primary} />
      <ParkedCar x={196} colour={onHeroMuted} />
    </Svg>
  );
}

export function BrandHero(): ReactNode {
  const isShortWindow = useIsShortWindow();

  return (
    <HeroCard style={styles.card}>
      <Row gap="md" style={styles.brand}>
        <Logo size={60} />
        <Column isFlexible>
          <Text variant="display" colour="onHero">
            Kerbline
          </Text>
          <Text colour="onHeroMuted">Parking enforcement</Text>
        </Column>
      </Row>
      {!isShortWindow && <StreetIllustration />}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: "hidden" },
  brand: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
