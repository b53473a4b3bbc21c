import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import ChargeDetailScreen from "@/screens/officer/ChargeDetailScreen";
import ChargeTextScreen from "@/screens/officer/ChargeTextScreen";
import DataCollectionScreen from "@/screens/officer/DataCollectionScreen";
import FlagScreen from "@/screens/officer/FlagScreen";
import IssueChargeScreen from "@/screens/officer/IssueChargeScreen";
import LookupScreen from "@/screens/officer/LookupScreen";
import ObservationScreen from "@/screens/officer/ObservationScreen";
import ObservationsScreen from "@/screens/officer/ObservationsScreen";
import PatrolScreen from "@/screens/officer/PatrolScreen";
import PhotoViewerScreen from "@/screens/officer/PhotoViewerScreen";
import PrinterScreen from "@/screens/officer/PrinterScreen";
import PrintTicketScreen from "@/screens/officer/PrintTicketScreen";
import ServiceScreen from "@/screens/officer/ServiceScreen";
import SettingsScreen from "@/screens/officer/SettingsScreen";
import ShiftSummaryScreen from "@/screens/officer/ShiftSummaryScreen";
import SyncStatusScreen from "@/screens/officer/SyncStatusScreen";
import AgentRouteScreen from "@/screens/supervisor/AgentRouteScreen";
import AgentTimelineScreen from "@/screens/supervisor/AgentTimelineScreen";
import DisputeDetailScreen from "@/screens/supervisor/DisputeDetailScreen";
import DisputesScreen from "@/screens/supervisor/DisputesScreen";
import NewSuspensionScreen from "@/screens/supervisor/NewSuspensionScreen";
import ReportsScreen from "@/screens/supervisor/ReportsScreen";
import ReviewDetailScreen from "@/screens/supervisor/ReviewDetailScreen";
import ReviewsScreen from "@/screens/supervisor/ReviewsScreen";
import SuspensionsScreen from "@/screens/supervisor/SuspensionsScreen";

import { AppTabs } from "./AppTabs";
import type { RootRoutes } from "./routes";

const Stack = createNativeStackNavigator<RootRoutes>();
type AppStackType = typeof Stack;

declare module "@react-navigation/core" {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- This types useNavigation().
  interface RootNavigator extends AppStackType {}
}

/** Looks like a modal, but is not a native one, which on iOS would cover sheets and toasts. */
const FULL_SCREEN_FLOW_OPTIONS: NativeStackNavigationOptions = {
  animation: "slide_from_bottom",
  gestureEnabled: false,
};

export function AppStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={AppTabs} />
      <Stack.Screen
        name="IssueCharge"
        component={IssueChargeScreen}
        options={FULL_SCREEN_FLOW_OPTIONS}
      />
      <Stack.Screen name="PrintTicket" component={PrintTicketScreen} />
      <Stack.Screen name="ChargeDetail" component={ChargeDetailScreen} />
      <Stack.Screen name="Service" component={ServiceScreen} />
      <Stack.Screen name="ChargeText" component={ChargeTextScreen} />
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        options={{ animation: "fade" }}
      />
      <Stack.Screen name="Patrol" component={PatrolScreen} options={FULL_SCREEN_FLOW_OPTIONS} />
      <Stack.Screen name="Observations" component={ObservationsScreen} />
      <Stack.Screen name="Observation" component={ObservationScreen} />
      <Stack.Screen name="Lookup" component={LookupScreen} />
      <Stack.Screen name="Flag" component={FlagScreen} />
      <Stack.Screen name="ShiftSummary" component={ShiftSummaryScreen} />
      <Stack.Screen name="Printer" component={PrinterScreen} />
      <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="DataCollection" component={DataCollectionScreen} />
      <Stack.Screen name="AgentTimeline" component={AgentTimelineScreen} />
      <Stack.Screen name="AgentRoute" component={AgentRouteScreen} />
      <Stack.Screen name="Disputes" component={DisputesScreen} />
      <Stack.Screen name="DisputeDetail" component={DisputeDetailScreen} />
      <Stack.Screen name="Reviews" component={ReviewsScreen} />
      <Stack.Screen name="ReviewDetail" component={ReviewDetailScreen} />
      <Stack.Screen name="Reports" component={ReportsScreen} />
      <Stack.Screen name="Suspensions" component={SuspensionsScreen} />
      <Stack.Screen name="NewSuspension" component={NewSuspensionScreen} />
    </Stack.Navigator>
  );
}
