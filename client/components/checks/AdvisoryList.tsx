import { omit } from "es-toolkit";
import type { ReactNode } from "react";

import { Banner, type BannerProps } from "@/components/ui/Banner";
import { useProfile } from "@/context/SessionContext";
import { useNow } from "@/hooks/ui/useNow";
import { describeFreeParking } from "@/lib/checks/freeParkingText";
import { formatDateTime, formatTime } from "@shared/format/time";
import type { Advisory } from "@shared/rules/advisories";

import { NearMatchRows } from "./NearMatchRows";

function describeAdvisory(
  advisory: Advisory,
  nowMs: number,
  timeZone: string,
): Omit<BannerProps, "tone"> {
  switch (advisory.type) {
    case "free_parking":
      return {
        icon: "clock",
        ...omit(describeFreeParking(advisory.freeParking, nowMs, timeZone), ["label"]),
      };
    case "near_match":
      return {
        icon: "eye",
        title: "A similar plate is authorised",
        message: "Check the plate. It may have been mistyped.",
        children: <NearMatchRows records={advisory.records} />,
      };
    case "unverified":
      return {
        icon: "wifi-off",
        title: "Not verified",
        message: advisory.checkedAt
          ? `Permits and payments since ${formatDateTime(advisory.checkedAt, timeZone)} are missing.`
          : "The vehicle may have a permit or payment that is not on this phone.",
      };
    case "grace_period": {
      const { paidUntil, zone } = advisory;
      return {
        icon: "clock",
        title: "Within the grace period",
        message: `Payment ended at ${formatTime(paidUntil, timeZone)}. ${zone.name} allows ${zone.gracePeriodMinutes} min to leave.`,
      };
    }
    case "duplicate_charge": {
      const { violationCode, issuedAt } = advisory.charge;
      return {
        icon: "copy",
        title: "Already charged today",
        message: `Code ${violationCode} was issued in this zone at ${formatTime(issuedAt, timeZone)}.`,
      };
    }
  }
}

export function AdvisoryList({ advisories }: { advisories: Advisory[] }): ReactNode {
  const { timeZone } = useProfile().operator;
  const nowMs = useNow();

  return advisories.map((advisory) => (
    <Banner key={advisory.type} tone="warning" {...describeAdvisory(advisory, nowMs, timeZone)} />
  ));
}
