import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";

import { excludePhotosFromBackup } from "@/services/device/backup";

import { App } from "./App";
import { startRuntime } from "./lib/session/runtime";
import { createDeviceServices } from "./services/device";
import { defineLocationTask } from "./services/device/location";
import { applyNativeAppearance } from "./services/device/system";

void preventAutoHideAsync();

const runtime = startRuntime(createDeviceServices());
defineLocationTask(runtime);
excludePhotosFromBackup().catch(runtime.reportError);
runtime.preferences.subscribe(applyNativeAppearance);
registerRootComponent(() => createElement(App, { runtime }));
