import { NavLink, Stack } from "@mantine/core";
import type { ReactNode } from "react";
import {
  Award,
  Check,
  ChevronRight,
  FileText,
  type Icon,
  Key,
  Lock,
  Map,
  Settings,
  Users,
} from "react-feather";
import { Link } from "react-router";

import { formatCount } from "@shared/format/text";
import type { Operator } from "@shared/schemas/accounts";
import type { Overview } from "@shared/schemas/console/overview";

import { useSession } from "../../hooks/useSession";
import { DetailText } from "../ui/DetailText";
import { IconTile } from "../ui/IconTile";
import { SectionCard } from "../ui/SectionCard";
import { StatusBadge } from "../ui/StatusBadge";

interface SetupStep {
  title: string;
  hint: string;
  path: string;
  icon: Icon;
  isOptional?: true;
  isDone: (overview: Overview, operator: Operator) => boolean;
}

export function hasRetentionPeriod({
  locationRetentionDays,
  chargeRetentionDays,
}: Operator): boolean {
  return locationRetentionDays !== null || chargeRetentionDays !== null;
}

const STEPS: SetupStep[] = [
  {
    title: "Add your zones",
    hint: "From a point on a map, or a file of outlines",
    path: "/zones",
    icon: Map,
    isDone: ({ zoneCount }) => zoneCount > 0,
  },
  {
    title: "Add violation codes",
    hint: "What officers can charge for, and how much",
    path: "/violation-codes",
    icon: FileText,
    isDone: ({ violationCodeCount }) => violationCodeCount > 0,
  },
  {
    title: "Complete your ticket",
    hint: "Enter your postal address and payment page",
    path: "/settings",
    icon: Settings,
    isDone: (_overview, { postalAddress }) => postalAddress !== "",
  },
  {
    title: "Invite your staff",
    hint: "Give each officer at least one zone",
    path: "/staff",
    icon: Users,
    isDone: ({ agentCount }) => agentCount > 0,
  },
  {
    title: "Choose how long to keep records",
    hint: "Optional: until you do, nothing is erased",
    path: "/settings",
    icon: Lock,
    isOptional: true,
    isDone: (_overview, operator) => hasRetentionPeriod(operator),
  },
  {
    title: "Import permits",
    hint: "Optional: if you issue permits",
    path: "/permits",
    icon: Award,
    isOptional: true,
    isDone: ({ permitCount }) => permitCount > 0,
  },
  {
    title: "Connect your payment provider",
    hint: "Optional: if motorists pay to park",
    path: "/api-keys",
    icon: Key,
    isOptional: true,
    isDone: ({ apiKeyCount }) => apiKeyCount > 0,
  },
];

export function countRemainingSteps(overview: Overview, operator: Operator): number {
  return STEPS.filter(({ isDone, isOptional }) => !isOptional && !isDone(overview, operator))
    .length;
}

export function SetupChecklist({ overview }: { overview: Overview }): ReactNode {
  const { operator } = useSession();
  const steps = STEPS.map((step) => ({ ...step, isDone: step.isDone(overview, operator) }));
  const remainingCount = countRemainingSteps(overview, operator);

  return (
    <SectionCard
      title="Set-up"
      accessory={
        remainingCount === 0 ? (
          <StatusBadge tone="success" label="Ready to issue" />
        ) : (
          <StatusBadge tone="warning" label={`${formatCount(remainingCount, "step")} to go`} />
        )
      }
    >
      <Stack gap={0} m={-8}>
        {steps.map(({ title, hint, path, icon, isDone }) => (
          <NavLink
            key={title}
            component={Link}
            to={path}
            p={8}
            bdrs="md"
            leftSection={
              isDone ? <IconTile icon={Check} tone="success" /> : <IconTile icon={icon} />
            }
            label={<DetailText title={title} detail={isDone ? "Done" : hint} />}
            rightSection={<ChevronRight size={18} aria-hidden />}
          />
        ))}
      </Stack>
    </SectionCard>
  );
}
