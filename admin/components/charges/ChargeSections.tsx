import { Anchor, Group, Paper, Stack, Text, Timeline } from "@mantine/core";
import { compact, sumBy } from "es-toolkit";
import type { ReactNode } from "react";
import { Check, X } from "react-feather";
import { Link } from "react-router";

import {
  formatCoverage,
  formatRecordPeriod,
  formatRecordTitle,
  listLaterChanges,
} from "@shared/format/evidence";
import { formatMoney } from "@shared/format/money";
import { formatCount, joinDetails } from "@shared/format/text";
import { formatDateTime } from "@shared/format/time";
import { listReceivedPhotos } from "@shared/rules/chargePhotos";
import type { Charge } from "@shared/schemas/charges";
import { type ChargeEvidence, getEvidencePackEndpoint } from "@shared/schemas/console/charges";

import { ChargeBadges } from "./ChargeBadges";
import { PhotoGrid } from "./PhotoGrid";
import { useSession } from "../../hooks/useSession";
import { buildUrl } from "../../lib/api";
import { listChargeEvents } from "../../lib/chargeHistory";
import { chargeEndpoints, getChargePath } from "../../lib/charges";
import { DetailText } from "../ui/DetailText";
import { IconTile } from "../ui/IconTile";
import { PlateBadge } from "../ui/PlateBadge";
import { SectionCard } from "../ui/SectionCard";
export function HistorySection({ evidence }: { evidence: ChargeEvidence }): ReactNode {
  const { timeZone } = useSession().operator;
  const { dispute } = evidence.charge;
  const events = listChargeEvents(evidence);

  return (
    <SectionCard title="History">
      <Timeline
        bulletSize={32}
        lineWidth={2}
        styles={{ itemBullet: { border: "none", background: "var(--surface)" } }}
      >
        {events.map(({ at, icon, tone, title, userName, texts = [], photoIds }, index) => (
          <Timeline.Item key={index} bullet={<IconTile icon={icon} tone={tone} size={32} />}>
            <Stack gap={6}>
              <DetailText
                title={title}
                detail={joinDetails(formatDateTime(at, timeZone), userName)}
              />
              {compact(texts).map((text) => (
                <Text
                  key={text}
                  fz={15}
                  style={{ whiteSpace: "pre-line", overflowWrap: "anywhere" }}
                >
                  {text}
                </Text>
              ))}
              {dispute && photoIds && (
                <PhotoGrid
                  endpoint={chargeEndpoints.getDisputePhoto}
                  ownerId={dispute.id}
                  photoIds={photoIds}
                />
              )}
            </Stack>
          </Timeline.Item>
        ))}
      </Timeline>
    </SectionCard>
  );
}

export function EvidenceSection({
  evidence: { charge, records },
}: {
  evidence: ChargeEvidence;
}): ReactNode {
  const { timeZone } = useSession().operator;
  const missingCount = charge.photoIds.length - charge.photos.length;

  return (
    <SectionCard
      title="Evidence"
      accessory={
        <Anchor
          href={buildUrl(getEvidencePackEndpoint, { params: { id: charge.id } })}
          target="_blank"
          size="sm"
          fw={600}
          p="md"
          m="-md"
        >
          Evidence pack
        </Anchor>
      }
    >
      <PhotoGrid
        endpoint={chargeEndpoints.getPhoto}
        ownerId={charge.id}
        photoIds={listReceivedPhotos(charge).map(({ id }) => id)}
      />
      {missingCount > 0 && (
        <Text size="sm" c="dimmed">
          The officer&apos;s phone has yet to upload {formatCount(missingCount, "photo")}.
        </Text>
      )}
      {records.length === 0 && (
        <DetailText
          title="No payment or permit found"
          detail="For this plate or a similar one, around the time of issue."
        />
      )}
      {records.map((record) => (
        <Group key={record.id} gap="sm" wrap="nowrap" align="flex-start">
          {record.coverage === "covered" ? (
            <IconTile icon={Check} tone="success" />
          ) : (
            <IconTile icon={X} tone="muted" />
          )}
          <DetailText
            title={joinDetails(formatRecordTitle(record), record.plate)}
            detail={joinDetails(
              formatRecordPeriod(record, timeZone),
              formatCoverage(record, charge),
              ...listLaterChanges(record, charge, timeZone).flatMap(({ title, details }) => [
                title,
                ...details,
              ]),
            )}
          />
        </Group>
      ))}
    </SectionCard>
  );
}

export function BalanceSection({
  charge,
  children,
}: {
  charge: Charge;
  children: ReactNode;
}): ReactNode {
  const { balanceMinor, refundDueMinor, payments, replacesChargeId, replacedByChargeId } = charge;
  const amounts = {
    Charged: charge.amountMinor,
    ...(payments.length > 0 && { Received: sumBy(payments, ({ amountMinor }) => amountMinor) }),
    ...(refundDueMinor > 0 ? { "Refund due": refundDueMinor } : { "Payable now": balanceMinor }),
  };
  const renderLink = (label: string, chargeId: string | null | undefined): ReactNode =>
    chargeId && (
      <Anchor component={Link} to={getChargePath(chargeId)} underline="always">
        {label}
      </Anchor>
    );

  return (
    <Paper component="section" aria-label="Balance" p="lg">
      <Stack>
        <Group justify="space-between">
          <PlateBadge plate={charge.plate} />
          <ChargeBadges charge={charge} />
        </Group>
        <Group gap="xl">
          {Object.entries(amounts).map(([label, amountMinor]) => (
            <div key={label}>
              <Text className="section-label" c="dimmed">
                {label}
              </Text>
              <Text fz={28} fw={700}>
                {formatMoney(amountMinor, charge.currency)}
              </Text>
            </div>
          ))}
        </Group>
        {renderLink("Corrects an earlier charge", replacesChargeId)}
        {renderLink("See its correction", replacedByChargeId)}
        {children}
      </Stack>
    </Paper>
  );
}
