import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { BlurView } from "expo-blur";
import type { ReactNode } from "react";
import { Platform, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { FONT_FAMILIES, SPACE, TAB_BAR_HEIGHT } from "@/constants/theme";
import { useColourScheme, usePalette } from "@/context/ColourSchemeContext";
import { useProfile } from "@/context/SessionContext";
import { useOpenFlags } from "@/hooks/queue/useFlags";
import { formatBadgeCount } from "@/lib/formatBadgeCount";
import HistoryScreen from "@/screens/officer/HistoryScreen";
import HomeScreen from "@/screens/officer/HomeScreen";
import QueueScreen from "@/screens/officer/QueueScreen";
import SweepScreen from "@/screens/officer/SweepScreen";
import LiveMapScreen from "@/screens/supervisor/LiveMapScreen";
import { playSelectionHaptic } from "@/services/haptics";

import type { TabRoutes } from "./routes";

const Tabs = createBottomTabNavigator<TabRoutes>();

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Home: "home",
  Sweep: "map",
  Queue: "flag",
  History: "clock",
  Supervisor: "users",
};

function BlurredBackground(): ReactNode {
  return <BlurView tint={useColourScheme()} intensity={100} style={StyleSheet.absoluteFill} />;
}

export function AppTabs(): ReactNode {
  const palette = usePalette();
  const { user } = useProfile();
  const openItemCount = useOpenFlags().length;
  const height = TAB_BAR_HEIGHT + useSafeAreaInsets().bottom;

  return (
    <Tabs.Navigator
      screenListeners={{ tabPress: playSelectionHaptic }}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: "below-icon",
        tabBarStyle: [styles.tabBar, { height }],
        tabBarBackground: Platform.OS === "ios" ? () => <BlurredBackground /> : undefined,
        tabBarBadgeStyle: [
          styles.badge,
          { backgroundColor: palette.warning, color: palette.onPrimary },
        ],
        tabBarIcon: ({ focused }) => (
          <Icon
            name={TAB_ICONS[route.name]}
            size={23}
            colour={focused ? "primary" : "foregroundMuted"}
          />
        ),
        tabBarLabel: ({ focused }) => (
          <Text
            variant="caption"
            colour={focused ? "primary" : "foregroundMuted"}
            allowFontScaling={false}
            style={styles.label}
          >
            {route.name}
          </Text>
        ),
      })}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Sweep" component={SweepScreen} />
      <Tabs.Screen
        name="Queue"
        component={QueueScreen}
        options={{
          tabBarBadge: openItemCount > 0 ? formatBadgeCount(openItemCount) : undefined,
          tabBarAccessibilityLabel: `Queue, ${openItemCount} open`,
        }}
      />
      <Tabs.Screen name="History" component={HistoryScreen} />
      {user.role === "supervisor" && <Tabs.Screen name="Supervisor" component={LiveMapScreen} />}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: {
    position: "absolute",
    elevation: 0,
    paddingTop: SPACE.xxs,
    paddingHorizontal: SPACE.sm,
  },
  // Wider than a tab's padded content, so that "Supervisor" fits on a 320-point screen.
  label: { fontFamily: FONT_FAMILIES.semibold, flexShrink: 0, width: 64, textAlign: "center" },
  badge: { fontFamily: FONT_FAMILIES.bold, fontSize: 12, end: -10, paddingHorizontal: 3 },
});
