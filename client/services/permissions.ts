export const PERMISSION_NAMES = ["location", "camera", "notifications"] as const;
export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** `approximate` is location access without precise location, which cannot identify a zone. */
export type PermissionStatus = "undetermined" | "granted" | "approximate" | "denied";

export interface Permissions {
  getStatus: (name: PermissionName) => Promise<PermissionStatus>;
  /** Shows the system prompt if the system still allows one. */
  requestPermission: (name: PermissionName) => Promise<PermissionStatus>;
  openSystemSettings: () => Promise<void>;
}
