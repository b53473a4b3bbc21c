import type { BadgeProps } from "@/components/ui/Badge";
import type { PrinterState } from "@/lib/printer/printerStore";
import type { PrinterFault } from "@/services/printer";

interface FaultText {
  /** For a badge. */
  label: string;
  title: string;
  advice: string;
}

export const FAULT_TEXTS: Record<PrinterFault, FaultText> = {
  permissionDenied: {
    label: "No access",
    title: "Bluetooth access is needed",
    advice: "In Settings, allow Kerbline to use Bluetooth or nearby devices, and your location.",
  },
  bluetoothOff: {
    label: "Bluetooth off",
    title: "Bluetooth is off",
    advice: "Turn on Bluetooth on this phone, then try again.",
  },
  unreachable: {
    label: "Error",
    title: "Can't reach the printer",
    advice: "Check that it is turned on and close to you, then try again.",
  },
  paperOut: {
    label: "Paper out",
    title: "The printer is out of paper",
    advice: "Load a new roll and close the cover, then try again.",
  },
  headOpen: {
    label: "Head open",
    title: "The printer's cover is open",
    advice: "Press the cover down until it clicks, then try again.",
  },
  overheated: {
    label: "Too hot",
    title: "The printer is too hot",
    advice: "Let it cool down for a few minutes, then try again.",
  },
  notReady: {
    label: "Error",
    title: "The printer isn't ready",
    advice: "Turn it off and on, then try again.",
  },
};

export function getStatusBadge(state: PrinterState): BadgeProps {
  const { connection, fault, isPrinting, isBatteryLow } = state;
  if (connection === "connecting") {
    return { label: "Connecting", tone: "primary", icon: "bluetooth" };
  }
  if (isPrinting) return { label: "Printing", tone: "primary", icon: "printer" };
  if (fault) return { label: FAULT_TEXTS[fault].label, tone: "danger", icon: "alert-circle" };
  if (connection === "disconnected") return { label: "Disconnected", tone: "foregroundMuted" };
  if (isBatteryLow) return { label: "Low battery", tone: "warning", icon: "battery" };
  return { label: "Ready", tone: "success", icon: "check" };
}
