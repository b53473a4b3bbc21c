import { registerRootComponent } from "expo";
import { createElement } from "react";

import { startRuntime } from "@/lib/session/runtime";

import { Preview } from "./panel/Preview";
import { createStandInServices } from "./standIns";
import { aimCamera } from "./standIns/camera";
import { controlsStore } from "./standIns/controls";

const runtime = startRuntime(createStandInServices());

// A phone reads its permissions again when the user returns from the system settings.
controlsStore.subscribe(() => void runtime.permissions.refreshPermissions());

runtime.auth.subscribe((auth) => {
  if (auth.status === "signedIn") auth.session.draft.subscribe(({ draft }) => aimCamera(draft));
});

registerRootComponent(() => createElement(Preview, { runtime }));
