import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { OpenSettingsButton } from "@/components/ui/OpenSettingsButton";
import { NO_ZONES_TITLE } from "@/components/zones/NoZonesState";
import { useSession } from "@/context/SessionContext";
import { useReferenceData } from "@/hooks/authorisations/useReferenceData";
import { usePermissionStatus } from "@/hooks/permissions/usePermissionStatus";
import { useIsOnline } from "@/hooks/sync/useIsOnline";
import { useSyncNotices } from "@/hooks/sync/useSyncNotices";
import { useSyncSummary } from "@/hooks/sync/useSyncSummary";
import { formatCount, joinDetails } from "@shared/format/text";

/** The conditions that change what an officer can do. */
export function HomeNotices(): ReactNode {
  const navigation = useNavigation();
  const sync = useSyncSummary();
  const isOnline = useIsOnline();
  const isLocationOff = useStore(useSession().locationSharing, (state) => state.isSwitchedOff);
  const locationStatus = usePermissionStatus("location");
  const notificationStatus = usePermissionStatus("notifications");
  const { zones, hasZoneList } = useReferenceData();
  const [latestNotice, ...otherNotices] = useSyncNotices();
  const syncStatusButton = (
    <Button
      label="Open Sync status"
      variant="secondary"
      size="small"
      onPress={() => navigation.navigate("SyncStatus")}
    />
  );

  return (
    <>
      {isLocationOff && (
        <Banner
          tone="danger"
          icon="map-pin"
          title="Location is switched off"
          message="Switch it on in your phone's settings. Until then your route has a gap."
        />
      )}
      {(locationStatus === "denied" || locationStatus === "approximate") && (
        <Banner
          tone="danger"
          icon="map-pin"
          title="Precise location is off"
          message="You need it to go on duty and issue charges."
        >
          <OpenSettingsButton variant="secondary" size="small" />
        </Banner>
      )}
      {notificationStatus === "denied" && (
        <Banner
          tone="warning"
          icon="bell-off"
          title="Notifications are off"
          message="You won't be alerted to new flags."
        >
          <OpenSettingsButton variant="secondary" size="small" />
        </Banner>
      )}
      {sync.status === "failed" && (
        <Banner tone={sync.tone} icon={sync.icon} title={sync.title} message={sync.message}>
          {syncStatusButton}
        </Banner>
      )}
      {latestNotice && (
        <Banner
          tone={latestNotice.tone}
          icon="bell"
          title={latestNotice.message}
          message={joinDetails(
            latestNotice.detail,
            otherNotices.length > 0 && formatCount(otherNotices.length, "more update"),
          )}
        >
          {syncStatusButton}
        </Banner>
      )}
      {hasZoneList && zones.length === 0 && (
        <Banner tone="warning" icon="map" title={NO_ZONES_TITLE} />
      )}
      {!isOnline && (
        <Banner
          tone="warning"
          icon="wifi-off"
          title="Offline"
          message="Your work syncs when signal returns."
        />
      )}
    </>
  );
}
