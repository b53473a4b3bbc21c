import { Button, Stack, Text } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { useQuery } from "@tanstack/react-query";
import { upperFirst } from "es-toolkit";
import type { ReactNode } from "react";
import { AlertTriangle } from "react-feather";

import { formatCount, joinDetails } from "@shared/format/text";
import { formatAge } from "@shared/format/time";
import {
  type ApiKey,
  listRejectedItemsEndpoint,
  MAX_REJECTED_ITEM_COUNT,
  REJECTED_ITEM_DAY_COUNT,
  type RejectedItem,
} from "@shared/schemas/console/apiKeys";
import type { IngestEntity } from "@shared/schemas/ingest";

import { useNow } from "../../hooks/useNow";
import { callEndpoint } from "../../lib/api";
import { MutedText, TimeCell } from "../table/cells";
import { type Column, ItemTable } from "../table/ItemTable";
import { DetailText } from "../ui/DetailText";
import { Dialog } from "../ui/Dialog";
import { QueryContent } from "../ui/QueryContent";

const ENTITY_NOUNS: Record<IngestEntity, string> = {
  payment_session: "parking session",
  permit: "permit",
  flag: "flag",
  dispute: "dispute",
  charge_payment: "charge payment",
};

const REJECTED_ITEM_COLUMNS: Column<RejectedItem>[] = [
  {
    header: "Item",
    renderCell: ({ externalId, entity, plate }) => (
      <DetailText
        title={externalId ?? "No external ID"}
        detail={joinDetails(upperFirst(ENTITY_NOUNS[entity]), plate)}
      />
    ),
  },
  {
    header: "Problem",
    renderCell: ({ field, message }) => (
      <DetailText title={field || "Whole item"} detail={message} />
    ),
  },
  { header: "Received", renderCell: ({ receivedAt }) => <TimeCell timestamp={receivedAt} /> },
];

export function LastDeliveryCell({ lastDelivery }: ApiKey): ReactNode {
  const nowMs = useNow();
  if (!lastDelivery) return <MutedText>Nothing yet</MutedText>;

  const { at, entity, storedCount, rejectedCount } = lastDelivery;
  const detail = joinDetails(
    formatCount(storedCount, ENTITY_NOUNS[entity]),
    rejectedCount > 0 && `${rejectedCount} rejected`,
  );
  return <DetailText title={upperFirst(formatAge(at, nowMs))} detail={detail} />;
}

function RejectedItemsDialog({
  apiKey: { id, name },
  onClose,
}: {
  apiKey: ApiKey;
  onClose: () => void;
}): ReactNode {
  const query = useQuery({
    queryKey: [listRejectedItemsEndpoint.path, id],
    queryFn: () => callEndpoint(listRejectedItemsEndpoint, { params: { id } }),
  });

  return (
    <Dialog title={`Rejected items from ${name}`} size={820} onClose={onClose}>
      <Stack gap="sm">
        <Text c="dimmed">
          These were not stored, and the sender was told why. The list has the newest{" "}
          {MAX_REJECTED_ITEM_COUNT} of the last {REJECTED_ITEM_DAY_COUNT} days.
        </Text>
        <QueryContent query={query}>
          {({ items }) => (
            <ItemTable label="Rejected items" columns={REJECTED_ITEM_COLUMNS} items={items} />
          )}
        </QueryContent>
      </Stack>
    </Dialog>
  );
}

export function RejectedItemsCell(apiKey: ApiKey): ReactNode {
  const [isOpen, { open, close }] = useDisclosure();
  if (apiKey.rejectedItemCount === 0) return <MutedText>None</MutedText>;

  return (
    <>
      <Button
        variant="light"
        color="warning"
        px="sm"
        leftSection={<AlertTriangle size={16} aria-hidden />}
        onClick={open}
      >
        {formatCount(apiKey.rejectedItemCount, "item")}
      </Button>
      {isOpen && <RejectedItemsDialog apiKey={apiKey} onClose={close} />}
    </>
  );
}
