import { eq } from "drizzle-orm";
import { pickBy } from "es-toolkit";

import { SERVICE_METHOD_LABELS } from "@shared/format/charge";
import {
  formatCoverage,
  formatRecordPeriod,
  formatRecordTitle,
  listLaterChanges,
} from "@shared/format/evidence";
import { formatValves } from "@shared/format/observationPeriod";
import { joinDetails } from "@shared/format/text";
import { formatDateTime } from "@shared/format/time";
import { listReceivedPhotos } from "@shared/rules/chargePhotos";
import { describePosition } from "@shared/rules/chargePosition";
import { formatReference } from "@shared/rules/chargeReference";
import { buildTicket } from "@shared/rules/ticket";
import type { Operator } from "@shared/schemas/accounts";
import { getPhotoEndpoint } from "@shared/schemas/chargePhotos";
import type { ChargeEvidence } from "@shared/schemas/console/charges";
import { getDisputePhotoEndpoint } from "@shared/schemas/disputes";
import { buildPath, type Endpoint, getCallerEndpoint } from "@shared/schemas/endpoint";

import { observations } from "../db/schema";
import type { ScopedDatabase } from "../db/ScopedDatabase";
import { describeDecision } from "../features/cases/disputes/decisionEmail";
import { listStatements } from "../features/cases/disputes/queries";
import { getCaseEvidence } from "../features/cases/evidence";
import { requireUnerasedCharge } from "../features/charges/queries";
import { observationFields } from "../features/observations/queries";
import { renderTemplate } from "../renderTemplate";

export async function getChargeEvidence(
  db: ScopedDatabase,
  chargeId: string,
): Promise<ChargeEvidence> {
  await requireUnerasedCharge(db, chargeId);
  const evidence = await getCaseEvidence(db, chargeId);
  const { dispute, observationId } = evidence.charge;
  const [observation = null] = observationId
    ? await db.select(observationFields, observations, eq(observations.id, observationId))
    : [];
  return {
    ...evidence,
    observation,
    statements: dispute ? await listStatements(db, dispute.id) : [],
  };
}

function getPhotoPath(endpoint: Endpoint, id: string, photoId: string): string {
  return `${buildPath(getCallerEndpoint(endpoint, "administrator"), { id, photoId })}?variant=stamped`;
}

/** The template receives only these values, so it can show no internal note and no other plate. */
export function renderEvidencePack(
  { charge, records, statements, observation }: ChargeEvidence,
  operator: Operator,
): string {
  const { timeZone } = operator;
  const { dispute, service } = charge;
  const formatAt = (at: string): string => formatDateTime(at, timeZone);

  return renderTemplate("evidencePack", {
    operatorName: operator.name,
    reference: formatReference(charge.reference),
    preparedAt: joinDetails(formatDateTime(Date.now(), timeZone), timeZone),
    ticket: buildTicket({ ...charge, printCount: 0 }, operator),
    photoPaths: listReceivedPhotos(charge).map(({ id }) =>
      getPhotoPath(getPhotoEndpoint, charge.id, id),
    ),
    facts: pickBy(
      {
        Service: service
          ? joinDetails(SERVICE_METHOD_LABELS[service.method], formatAt(service.at))
          : "Not recorded",
        "First observed": observation && formatAt(observation.startedAt),
        Valves:
          observation?.valves &&
          joinDetails(formatValves(observation.valves), formatAt(observation.valves.at)),
        Position: joinDetails(
          `${charge.lat.toFixed(5)}, ${charge.lng.toFixed(5)}`,
          describePosition(charge),
        ),
      },
      Boolean,
    ),
    records: records.map((record) => ({
      title: formatRecordTitle(
        record.plate === charge.plate ? record : { ...record, description: "A similar plate" },
      ),
      detail: joinDetails(
        formatRecordPeriod(record, timeZone),
        formatCoverage(record, charge),
        ...listLaterChanges(record, charge, timeZone).map(({ title }) => title),
      ),
    })),
    statements: statements.map(({ statement, submittedAt, photoIds }) => ({
      statement,
      submittedAt: formatAt(submittedAt),
      photoPaths: photoIds.map((photoId) =>
        getPhotoPath(getDisputePhotoEndpoint, dispute?.id ?? "", photoId),
      ),
    })),
    decision: dispute?.decidedAt && {
      decidedAt: formatAt(dispute.decidedAt),
      paragraphs: describeDecision(charge, operator),
    },
  });
}
