import { Anchor, Button, Paper, Stack } from "@mantine/core";
import { keepPreviousData, useInfiniteQuery, useMutation } from "@tanstack/react-query";
import { omit } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { Download, Search } from "react-feather";
import {
  Link,
  NavigationType,
  useLocation,
  useNavigationType,
  useSearchParams,
} from "react-router";

import { formatChargeAmount, formatViolation } from "@shared/format/charge";
import { joinDetails } from "@shared/format/text";
import { formatReference } from "@shared/rules/chargeReference";
import { type Charge, chargeFilterSchema, type ChargeQuery } from "@shared/schemas/charges";

import { ChargeBadges } from "../components/charges/ChargeBadges";
import { ChargeFilters } from "../components/charges/ChargeFilters";
import { UnpaidExportButton } from "../components/charges/UnpaidExportButton";
import { ImportButton } from "../components/imports/ImportButton";
import { PageLayout } from "../components/layout/PageLayout";
import { MutedText, TimeCell } from "../components/table/cells";
import { type Column, ItemTable } from "../components/table/ItemTable";
import { DetailText } from "../components/ui/DetailText";
import { EmptyState } from "../components/ui/EmptyState";
import { ErrorAlert } from "../components/ui/ErrorAlert";
import { PlateBadge } from "../components/ui/PlateBadge";
import { QueryContent } from "../components/ui/QueryContent";
import { useSession } from "../hooks/useSession";
import { callEndpoint } from "../lib/api";
import { chargeEndpoints, downloadCharges, getChargePath } from "../lib/charges";
import { showError } from "../lib/notifications";
const COLUMNS: Column<Charge>[] = [
  {
    header: "Reference",
    renderCell: ({ id, reference }) => (
      <Anchor
        component={Link}
        to={getChargePath(id)}
        inherit
        fw={600}
        py="md"
        style={{ whiteSpace: "nowrap" }}
      >
        {formatReference(reference)}
      </Anchor>
    ),
  },
  {
    header: "Plate",
    renderCell: ({ plate, erasedAt }) =>
      erasedAt ? <MutedText>Erased</MutedText> : <PlateBadge plate={plate} />,
  },
  {
    header: "Violation",
    renderCell: (charge) => (
      <DetailText
        title={formatViolation(charge)}
        detail={joinDetails(charge.zoneName, charge.agentName)}
      />
    ),
  },
  { header: "Issued", renderCell: ({ issuedAt }) => <TimeCell timestamp={issuedAt} /> },
  { header: "Amount", align: "right", renderCell: formatChargeAmount },
  { header: "Status", renderCell: (charge) => <ChargeBadges charge={charge} /> },
];

export function ChargesPage(): ReactNode {
  const { paymentsRecordedFrom } = useSession().operator;
  // The filter is the URL's query, so that it persists across navigation.
  const [searchParams, setSearchParams] = useSearchParams();
  const filter = chargeFilterSchema.safeParse(Object.fromEntries(searchParams)).data ?? {};
  const query = useInfiniteQuery({
    queryKey: [chargeEndpoints.list.path, filter],
    queryFn: ({ pageParam }) =>
      callEndpoint(chargeEndpoints.list, { query: { ...filter, cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => (page.hasMore ? page.cursor : null),
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
  });
  // The page's own changes replace the history entry. Any other navigation resets the inputs.
  const { key } = useLocation();
  const [inputsKey, setInputsKey] = useState(key);
  if (useNavigationType() !== NavigationType.Replace && key !== inputsKey) setInputsKey(key);
  const download = useMutation({ mutationFn: downloadCharges, onError: showError });

  function changeFilter(name: keyof ChargeQuery, value: string): void {
    const nextFilter = { ...omit(filter, [name]), ...(value && { [name]: value }) };
    if (chargeFilterSchema.safeParse(nextFilter).success) {
      setSearchParams(nextFilter, { replace: true });
    }
  }

  return (
    <PageLayout
      title="Charges"
      description="Every charge and warning that your officers have issued."
      actions={
        <>
          <ImportButton entity="charge-payments" label="Import payments" />
          {paymentsRecordedFrom && <UnpaidExportButton />}
          <Button
            leftSection={<Download size={18} aria-hidden />}
            loading={download.isPending}
            onClick={() => download.mutate(filter)}
          >
            Export CSV
          </Button>
        </>
      }
    >
      <Paper style={{ overflow: "clip" }}>
        <ChargeFilters key={inputsKey} filter={filter} onChange={changeFilter} />
        <QueryContent query={query}>
          {(charges) =>
            charges.length > 0 ? (
              <ItemTable label="Charges" columns={COLUMNS} items={charges} />
            ) : (
              <EmptyState
                icon={Search}
                tone="muted"
                title="No charges found"
                message="Search from the start of a reference or plate. A charge that was issued without signal appears once its phone syncs."
              />
            )
          }
        </QueryContent>
        {query.hasNextPage && (
          <Stack p="md" align="center">
            <ErrorAlert error={query.error} />
            <Button
              variant="default"
              loading={query.isFetchingNextPage}
              onClick={() => void query.fetchNextPage()}
            >
              Show more
            </Button>
          </Stack>
        )}
      </Paper>
    </PageLayout>
  );
}
