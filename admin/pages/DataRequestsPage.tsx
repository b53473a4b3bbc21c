import { zodResolver } from "@hookform/resolvers/zod";
import { Button, Paper, SimpleGrid, Stack } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { Download, Search, Trash2 } from "react-feather";
import { useForm } from "react-hook-form";

import { formatCount } from "@shared/format/text";
import {
  eraseVehicleDataEndpoint,
  exportVehicleDataEndpoint,
  VEHICLE_DATA_KINDS,
  type VehicleDataKind,
} from "@shared/schemas/console/dataRequests";

import { ArchiveModal } from "../components/collection/ArchiveModal";
import { Form } from "../components/form/Form";
import { PlateField } from "../components/form/plateFields";
import { PageLayout } from "../components/layout/PageLayout";
import { ButtonRow } from "../components/ui/ButtonRow";
import { DetailText } from "../components/ui/DetailText";
import { EmptyState } from "../components/ui/EmptyState";
import { PlateBadge } from "../components/ui/PlateBadge";
import { QueryContent } from "../components/ui/QueryContent";
import { SectionCard } from "../components/ui/SectionCard";
import { callEndpoint } from "../lib/api";
import { downloadFile } from "../lib/download";

const KIND_LABELS: Record<VehicleDataKind, string> = {
  charges: "Charges",
  permits: "Permits",
  whitelistEntries: "Whitelist entries",
  paymentSessions: "Parking sessions",
  earlierVersions: "Earlier versions",
  flags: "Flags",
  observations: "Observations",
  checks: "Checks",
};

function VehicleData({ plate }: { plate: string }): ReactNode {
  const [isErasing, eraseModal] = useDisclosure();
  const query = useQuery({
    queryKey: [exportVehicleDataEndpoint.path, plate],
    queryFn: () => callEndpoint(exportVehicleDataEndpoint, { params: { plate } }),
  });

  return (
    <SectionCard title="What you hold" accessory={<PlateBadge plate={plate} />}>
      <QueryContent query={query}>
        {(data) =>
          Object.values(data).flat().length === 0 ? (
            <EmptyState
              icon={Search}
              tone="muted"
              title="Nothing is held"
              message="No record has this plate."
            />
          ) : (
            <>
              <SimpleGrid cols={{ base: 2, sm: 4 }}>
                {VEHICLE_DATA_KINDS.map((kind) => (
                  <DetailText
                    key={kind}
                    title={KIND_LABELS[kind]}
                    detail={formatCount(data[kind].length, "record")}
                  />
                ))}
              </SimpleGrid>
              <ButtonRow>
                <Button
                  variant="default"
                  leftSection={<Trash2 size={18} aria-hidden />}
                  onClick={eraseModal.open}
                >
                  Erase everything
                </Button>
                <Button
                  leftSection={<Download size={18} aria-hidden />}
                  onClick={() =>
                    downloadFile(`${plate}.json`, new Blob([JSON.stringify(data, null, 2)]))
                  }
                >
                  Download a copy
                </Button>
              </ButtonRow>
            </>
          )
        }
      </QueryContent>
      {isErasing && (
        <ArchiveModal
          verb="Erase"
          itemName={`everything about ${plate}`}
          consequence="Its photos, statements, permits and other records are erased here and on phones. Its unpaid charges can no longer be paid or disputed. Report totals stay. This cannot be undone."
          archiveItem={() => callEndpoint(eraseVehicleDataEndpoint, { params: { plate } })}
          onClose={eraseModal.close}
        />
      )}
    </SectionCard>
  );
}

export function DataRequestsPage(): ReactNode {
  const [plate, setPlate] = useState<string>();
  const form = useForm({
    resolver: zodResolver(exportVehicleDataEndpoint.params),
    defaultValues: { plate: "" },
  });

  return (
    <PageLayout
      title="Data requests"
      description="Give a motorist a copy of what you hold about their vehicle, or erase it."
    >
      <Paper p="lg">
        <Form
          form={form}
          onSubmit={(event) => void form.handleSubmit((values) => setPlate(values.plate))(event)}
        >
          <Stack maw="22rem" gap="sm">
            <PlateField />
            <Button type="submit">Find records</Button>
          </Stack>
        </Form>
      </Paper>
      {plate && <VehicleData plate={plate} />}
    </PageLayout>
  );
}
