import type { ListRowProps } from "@/components/ui/ListRow";
import type { ServiceMethod } from "@shared/schemas/chargeService";

export const SERVICE_OPTIONS: Record<
  ServiceMethod,
  Required<Pick<ListRowProps, "icon" | "tone" | "title" | "subtitle">>
> = {
  windscreen: {
    icon: "camera",
    tone: "primary",
    title: "On the windscreen",
    subtitle: "Take a photo of it in place",
  },
  handed: {
    icon: "user-check",
    tone: "primary",
    title: "Handed to the driver",
    subtitle: "No photo needed",
  },
  drove_away: {
    icon: "log-out",
    tone: "warning",
    title: "Vehicle drove away",
    subtitle: "The office can post it",
  },
  prevented: {
    icon: "slash",
    tone: "warning",
    title: "I was prevented",
    subtitle: "Add a note when you are safe",
  },
};
