import { Exo2_400Regular } from "@expo-google-fonts/exo-2/400Regular";
import { Exo2_600SemiBold } from "@expo-google-fonts/exo-2/600SemiBold";
import { Exo2_700Bold } from "@expo-google-fonts/exo-2/700Bold";
import { JetBrainsMono_700Bold } from "@expo-google-fonts/jetbrains-mono/700Bold";
import type { InitialState } from "@react-navigation/native";
import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { useColorScheme as useSystemColourScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { RenderErrorBoundary } from "./components/RenderErrorBoundary";
import { TapGuardOverlay } from "./components/ui/TapGuardOverlay";
import { ToastHost } from "./components/ui/ToastHost";
import { ColourSchemeContext } from "./context/ColourSchemeContext";
import { RuntimeContext } from "./context/RuntimeContext";
import { TapGuardContext } from "./context/TapGuardContext";
import type { Runtime } from "./lib/session/runtime";
import { AuthSwitch } from "./navigation/AuthSwitch";
import FailureScreen from "./screens/FailureScreen";

const FONT_FILES = { Exo2_400Regular, Exo2_600SemiBold, Exo2_700Bold, JetBrainsMono_700Bold };

interface AppProps {
  runtime: Runtime;
  /** The screens that are open when a session starts. The default is Home. */
  initialState?: InitialState;
}

export function App({ runtime, initialState }: AppProps): ReactNode {
  const systemColourScheme = useSystemColourScheme() === "dark" ? "dark" : "light";
  const appearance = useStore(runtime.preferences, (state) => state.appearance);
  const colourScheme = appearance === "system" ? systemColourScheme : appearance;

  // A font that fails to load must not stop an officer from working.
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isStarting = useStore(runtime.auth, (state) => state.status === "starting");
  const isReady = (areFontsLoaded || fontError !== null) && !isStarting;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <RuntimeContext value={runtime}>
      <ColourSchemeContext value={colourScheme}>
        <TapGuardContext value={runtime.tapGuard}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <StatusBar style={colourScheme === "dark" ? "light" : "dark"} />
                <RenderErrorBoundary
                  fallback={<FailureScreen title="Something went wrong" />}
                  onError={runtime.reportError}
                >
                  <AuthSwitch initialState={initialState} />
                  <ToastHost />
                  <TapGuardOverlay />
                </RenderErrorBoundary>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </TapGuardContext>
      </ColourSchemeContext>
    </RuntimeContext>
  );
}
