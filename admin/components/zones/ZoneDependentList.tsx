import { Group, Skeleton, Stack } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Award, CreditCard, Flag, type Icon, Shield, Users } from "react-feather";

import { formatCount } from "@shared/format/text";
import { countZoneDependentsEndpoint, type ZoneDependents } from "@shared/schemas/console/zones";

import { callEndpoint } from "../../lib/api";
import { DetailText } from "../ui/DetailText";
import { ErrorAlert } from "../ui/ErrorAlert";
import { IconTile } from "../ui/IconTile";

interface DependentKind {
  countName: keyof ZoneDependents;
  icon: Icon;
  singular: string;
  plural?: string;
  effect: string;
}

const AUTHORISATION_EFFECT = "Will no longer apply there";

const DEPENDENT_KINDS: DependentKind[] = [
  { countName: "openFlagCount", icon: Flag, singular: "open flag", effect: "Will be withdrawn" },
  {
    countName: "officerCount",
    icon: Users,
    singular: "officer",
    effect: "Will no longer patrol there",
  },
  { countName: "permitCount", icon: Award, singular: "permit", effect: AUTHORISATION_EFFECT },
  {
    countName: "whitelistEntryCount",
    icon: Shield,
    singular: "whitelist entry",
    plural: "whitelist entries",
    effect: AUTHORISATION_EFFECT,
  },
  {
    countName: "paymentSessionCount",
    icon: CreditCard,
    singular: "parking session",
    effect: AUTHORISATION_EFFECT,
  },
];

/** What archiving the zones `ids` would affect. */
export function ZoneDependentList({ ids }: { ids: string[] }): ReactNode {
  const { data: counts, error } = useQuery({
    queryKey: [countZoneDependentsEndpoint.path, ids],
    queryFn: () => callEndpoint(countZoneDependentsEndpoint, { body: { ids } }),
    gcTime: 0,
  });
  if (!counts) {
    return error ? (
      <ErrorAlert error={error} />
    ) : (
      <Skeleton height={96} role="status" aria-label="Loading" />
    );
  }

  const kinds = DEPENDENT_KINDS.filter(({ countName }) => counts[countName] > 0);
  if (kinds.length === 0) return <DetailText title="No officer or current record is affected." />;
  return (
    <Stack gap="xs">
      {kinds.map(({ countName, icon, singular, plural, effect }) => (
        <Group key={countName} gap="sm" wrap="nowrap">
          <IconTile icon={icon} tone="warning" />
          <DetailText title={formatCount(counts[countName], singular, plural)} detail={effect} />
        </Group>
      ))}
    </Stack>
  );
}
