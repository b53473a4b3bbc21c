import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import {
  DefaultTheme,
  type InitialState,
  NavigationContainer,
  type Theme,
} from "@react-navigation/native";
import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, useEffect } from "react";

import { IdleShiftGuard } from "@/components/shifts/IdleShiftGuard";
import { useColourScheme, usePalette } from "@/context/ColourSchemeContext";
import { SessionContext } from "@/context/SessionContext";
import { settleInterruptedPrint } from "@/lib/printer/printJobs";
import type { Session } from "@/lib/session/session";
import { pollWithoutSocket } from "@/lib/sync/syncTriggers";

import { AppStack } from "./AppStack";
import { NotificationRouter } from "./NotificationRouter";

interface SignedInAppProps {
  session: Session;
  initialState?: InitialState;
}

export function SignedInApp({ session, initialState }: SignedInAppProps): ReactNode {
  useEffect(() => void settleInterruptedPrint(session).catch(session.reportError), [session]);

  const palette = usePalette();
  const navigationTheme: Theme = {
    dark: useColourScheme() === "dark",
    fonts: DefaultTheme.fonts,
    colors: {
      primary: palette.primary,
      background: palette.background,
      card: palette.surface,
      text: palette.foreground,
      border: palette.outline,
      notification: palette.warning,
    },
  };

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>
        <NavigationContainer
          initialState={initialState}
          theme={navigationTheme}
          onStateChange={() => void pollWithoutSocket(session)}
        >
          <IdleShiftGuard>
            <BottomSheetModalProvider>
              <AppStack />
            </BottomSheetModalProvider>
          </IdleShiftGuard>
          <NotificationRouter />
        </NavigationContainer>
      </QueryClientProvider>
    </SessionContext>
  );
}
