import { Text, Timeline } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import { isEqual, omit } from "es-toolkit";
import type { ReactNode } from "react";
import { Archive, Edit2, type Icon, Plus, RotateCcw } from "react-feather";

import { joinDetails } from "@shared/format/text";
import { formatDateTime } from "@shared/format/time";
import type { AuthorisationRecord } from "@shared/schemas/authorisations";
import type { VersionDetails, VersionsEndpoint } from "@shared/schemas/console/authorisations";

import { useSession } from "../../hooks/useSession";
import { callEndpoint } from "../../lib/api";
import { describeValues } from "../../lib/fieldText";
import { ValueChanges } from "../changeLog/ValueChanges";
import { DetailText } from "../ui/DetailText";
import { QueryContent } from "../ui/QueryContent";

type Version = AuthorisationRecord & VersionDetails;

function getRecordValues(version: Version): Record<string, unknown> {
  return omit(version, ["id", "version", "recordedAt", "archivedAt", "source"]);
}

function getAction(version: Version, previous: Version | undefined): { verb: string; icon: Icon } {
  if (version.archivedAt && !previous?.archivedAt) {
    return { verb: version.source?.type === "feed" ? "Cancelled" : "Archived", icon: Archive };
  }
  if (!previous) return { verb: "Added", icon: Plus };
  if (previous.archivedAt && !version.archivedAt) return { verb: "Restored", icon: RotateCcw };
  return { verb: "Changed", icon: Edit2 };
}

function describeOrigin({ source }: Version): string | null {
  if (!source) return null;
  return { form: "Console", feed: "API key", import: source.fileName ?? "Import" }[source.type];
}

/** The first version lists its values, and a later one those that it changed. */
function VersionValues({ version, previous }: { version: Version; previous?: Version }): ReactNode {
  const session = useSession();
  const newValues = getRecordValues(version);
  if (!previous) return describeValues(newValues, session);

  const oldValues = getRecordValues(previous);
  const changedFields = Object.keys(newValues).filter(
    (field) => !isEqual(oldValues[field], newValues[field]),
  );
  return <ValueChanges changedFields={changedFields} oldValues={oldValues} newValues={newValues} />;
}

interface RecordHistoryProps {
  endpoint: VersionsEndpoint<AuthorisationRecord>;
  id: string;
}

export function RecordHistory({ endpoint, id }: RecordHistoryProps): ReactNode {
  const { timeZone } = useSession().operator;
  const query = useQuery({
    queryKey: [endpoint.path, id],
    queryFn: () => callEndpoint(endpoint, { params: { id } }),
  });

  function renderVersion(version: Version, index: number, versions: Version[]): ReactNode {
    const previous = versions[index + 1];
    const { verb, icon: ActionIcon } = getAction(version, previous);
    return (
      <Timeline.Item key={version.version} bullet={<ActionIcon size={14} aria-hidden />}>
        <DetailText
          title={version.source ? `${verb} by ${version.source.name}` : verb}
          detail={joinDetails(
            formatDateTime(version.recordedAt, timeZone),
            describeOrigin(version),
          )}
        />
        <Text size="sm" c="dimmed" mt={4} style={{ overflowWrap: "anywhere" }}>
          <VersionValues version={version} previous={previous} />
        </Text>
      </Timeline.Item>
    );
  }

  return (
    <QueryContent query={query}>
      {({ items }) => (
        <Timeline active={0} bulletSize={28} lineWidth={2} py="xs">
          {items.map(renderVersion)}
        </Timeline>
      )}
    </QueryContent>
  );
}
