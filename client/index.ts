import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";

import { App } from "./App";
import { startRuntime } from "./lib/session/runtime";
import { createDeviceServices } from "./services/device";

void preventAutoHideAsync();

const runtime = startRuntime(createDeviceServices());
registerRootComponent(() => createElement(App, { runtime }));
