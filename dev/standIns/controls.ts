import { createStore } from "zustand/vanilla";

import type { LocalNotification } from "@/services/notifications";
import type { PermissionName, PermissionStatus } from "@/services/permissions";
import type { ConfirmationRequest } from "@/services/system";

import type { GridPoint } from "../town";
import type { PrinterCondition } from "./printer/conditions";

export const POSITIONS = {
  "Market Square": [-1, -0.4],
  "Station Road": [1, 4.3],
  "Quay Garage": [0, -4],
  "Harbour View": [-4, 1.5],
  "Outside every zone": [5, -2],
  "No GPS signal": null,
  "Location switched off": null,
} satisfies Record<string, GridPoint | null>;

/** What the scanner sees. */
export const SCENES = [
  "Row of 60 vehicles",
  "Row, without pauses",
  "One vehicle",
  "No plate",
  "Darkness",
  "In use by another app",
] as const;

export interface Controls extends Record<PermissionName, PermissionStatus> {
  network: "online" | "offline";
  position: keyof typeof POSITIONS;
  printer: PrinterCondition;
  scene: (typeof SCENES)[number];
}

/** The state of the simulated phone, which the dev panel changes and the stand-ins read. */
export const controlsStore = createStore<Controls>(() => ({
  network: "online",
  position: "Market Square",
  printer: "ready",
  scene: "Row of 60 vehicles",
  location: "granted",
  camera: "granted",
  notifications: "granted",
}));

interface Outputs {
  dialog: (ConfirmationRequest & { onAnswer: (isConfirmed: boolean) => void }) | null;
  notification: (LocalNotification & { onPress: () => void }) | null;
  ticketZpl: string | null;
}

/** What the simulated system and printer show outside the app. */
export const outputsStore = createStore<Outputs>(() => ({
  dialog: null,
  notification: null,
  ticketZpl: null,
}));
