import type { ComponentType } from "react";
import {
  Award,
  BarChart2,
  Clipboard,
  Clock,
  CreditCard,
  FileText,
  Flag,
  Home,
  type Icon,
  Key,
  Lock,
  Mail,
  Map,
  PauseCircle,
  Settings,
  Shield,
  Upload,
  Users,
} from "react-feather";

import { ApiKeysPage } from "./pages/ApiKeysPage";
import { ChangeLogPage } from "./pages/ChangeLogPage";
import { ChargesPage } from "./pages/ChargesPage";
import { DataRequestsPage } from "./pages/DataRequestsPage";
import { EmailsPage } from "./pages/EmailsPage";
import { FlagsPage } from "./pages/FlagsPage";
import { ImportsPage } from "./pages/ImportsPage";
import { OverviewPage } from "./pages/OverviewPage";
import { ParkingSessionsPage } from "./pages/ParkingSessionsPage";
import { PermitsPage } from "./pages/PermitsPage";
import { ReportsPage } from "./pages/ReportsPage";
import { SettingsPage } from "./pages/SettingsPage";
import { StaffPage } from "./pages/StaffPage";
import { SuspensionsPage } from "./pages/SuspensionsPage";
import { ViolationCodesPage } from "./pages/ViolationCodesPage";
import { WhitelistPage } from "./pages/WhitelistPage";
import { ZonesPage } from "./pages/ZonesPage";

interface NavigationSection {
  title: string;
  pages: { path: string; label: string; icon: Icon; Component: ComponentType }[];
}

/** The routes and the sidebar are both built from this list. */
export const NAVIGATION_SECTIONS: NavigationSection[] = [
  {
    title: "Enforcement",
    pages: [
      { path: "/", label: "Overview", icon: Home, Component: OverviewPage },
      { path: "/charges", label: "Charges", icon: Clipboard, Component: ChargesPage },
      { path: "/reports", label: "Reports", icon: BarChart2, Component: ReportsPage },
      { path: "/staff", label: "Staff", icon: Users, Component: StaffPage },
      { path: "/zones", label: "Zones", icon: Map, Component: ZonesPage },
      { path: "/suspensions", label: "Suspensions", icon: PauseCircle, Component: SuspensionsPage },
      {
        path: "/violation-codes",
        label: "Violation codes",
        icon: FileText,
        Component: ViolationCodesPage,
      },
    ],
  },
  {
    title: "Vehicles",
    pages: [
      { path: "/flags", label: "Flags", icon: Flag, Component: FlagsPage },
      { path: "/permits", label: "Permits", icon: Award, Component: PermitsPage },
      { path: "/whitelist", label: "Whitelist", icon: Shield, Component: WhitelistPage },
      {
        path: "/parking-sessions",
        label: "Parking sessions",
        icon: CreditCard,
        Component: ParkingSessionsPage,
      },
    ],
  },
  {
    title: "Operator",
    pages: [
      { path: "/settings", label: "Settings", icon: Settings, Component: SettingsPage },
      { path: "/emails", label: "Emails", icon: Mail, Component: EmailsPage },
      { path: "/api-keys", label: "API keys", icon: Key, Component: ApiKeysPage },
      { path: "/imports", label: "Imports", icon: Upload, Component: ImportsPage },
      { path: "/data-requests", label: "Data requests", icon: Lock, Component: DataRequestsPage },
      { path: "/change-log", label: "Change log", icon: Clock, Component: ChangeLogPage },
    ],
  },
];
