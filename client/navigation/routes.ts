import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { QueueOrder } from "@/lib/queue/queueOrder";
import type { CapturedPhoto } from "@shared/schemas/chargePhotos";

export type TabRoutes = {
  Home: undefined;
  Sweep: undefined;
  /** `zoneId` filters the list. An alert opens the queue without it. */
  Queue: { zoneId: string | null; view: QueueOrder | "resolved" } | undefined;
  History: undefined;
  Supervisor: undefined;
};

/** What the issue flow already knows when it opens. */
export interface ChargePrefill {
  plate: string;
  region?: string;
  zoneId?: string;
  queueItemId?: string;
  /** A saved frame, which becomes the first photo. */
  photo?: CapturedPhoto;
  /** An observation since whose start the officer has confirmed that the vehicle has not moved. */
  confirmedObservationId?: string;
  /** The officer has already seen the plate and its check, and neither needs a decision. */
  skipsPlateStep?: boolean;
}

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  IssueCharge: undefined;
  PrintTicket: { chargeId: string; isJustIssued: boolean };
  ChargeDetail: { chargeId: string };
  Service: { chargeId: string };
  ChargeText: { chargeId: string; purpose: "voidRequest" | "note" | "cancellation" };
  PhotoViewer: { chargeId: string; photoId: string };
  Patrol: undefined;
  Observations: undefined;
  Observation: { observationId: string };
  Lookup: { plate?: string; zoneId?: string; opensScanner?: boolean } | undefined;
  Flag: { queueItemId: string };
  ShiftSummary: { startedAt: string; endedAt: string; breakMs: number };
  Printer: undefined;
  SyncStatus: undefined;
  Settings: undefined;
  DataCollection: undefined;
  /** `at` opens its day, with the entry at that time selected. */
  AgentTimeline: { agentId: string; agentName: string; at?: string };
  AgentRoute: { agentId: string; agentName: string; day: string; at?: string };
  Disputes: undefined;
  DisputeDetail: { disputeId: string };
  Reviews: undefined;
  ReviewDetail: { reviewId: string };
  Reports: undefined;
  Suspensions: undefined;
  NewSuspension: undefined;
};

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;
