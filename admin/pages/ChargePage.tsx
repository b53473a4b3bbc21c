import { Flex, Stack } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import { capitalize } from "es-toolkit";
import type { ReactNode } from "react";
import { useParams } from "react-router";

import { formatLocation, formatViolation } from "@shared/format/charge";
import { joinDetails } from "@shared/format/text";
import { formatReference } from "@shared/rules/chargeReference";
import { buildTicket } from "@shared/rules/ticket";
import { getChargeEvidenceEndpoint } from "@shared/schemas/console/charges";

import { ChargeActions } from "../components/charges/ChargeActions";
import {
  BalanceSection,
  EvidenceSection,
  HistorySection,
} from "../components/charges/ChargeSections";
import { TicketPaper } from "../components/charges/TicketPaper";
import { PageLayout } from "../components/layout/PageLayout";
import { QueryContent } from "../components/ui/QueryContent";
import { useSession } from "../hooks/useSession";
import { callEndpoint } from "../lib/api";
import { REFRESH_INTERVAL_MS } from "../lib/queryClient";
export function ChargePage(): ReactNode {
  const { id = "" } = useParams();
  const { operator } = useSession();
  const query = useQuery({
    queryKey: [getChargeEvidenceEndpoint.path, id],
    queryFn: () => callEndpoint(getChargeEvidenceEndpoint, { params: { id } }),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  const charge = query.data?.charge;

  return (
    <PageLayout
      title={charge ? `${capitalize(charge.kind)} ${formatReference(charge.reference)}` : "Charge"}
      description={charge ? joinDetails(formatViolation(charge), formatLocation(charge)) : ""}
    >
      <QueryContent query={query}>
        {(evidence) => (
          <Flex gap="lg" align="flex-start" justify="center" wrap="wrap">
            <Stack flex="1 1 22rem" miw={0}>
              <BalanceSection charge={evidence.charge}>
                <ChargeActions evidence={evidence} />
              </BalanceSection>
              <HistorySection evidence={evidence} />
              <EvidenceSection evidence={evidence} />
            </Stack>
            <TicketPaper ticket={buildTicket({ ...evidence.charge, printCount: 0 }, operator)} />
          </Flex>
        )}
      </QueryContent>
    </PageLayout>
  );
}
