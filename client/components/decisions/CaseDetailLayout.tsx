import type { ReactNode } from "react";

import { ChargeHero } from "@/components/charges/ChargeHero";
import { ChargeStatusBadge } from "@/components/charges/ChargeStatusBadge";
import { ErrorState } from "@/components/ui/ErrorState";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { Skeleton } from "@/components/ui/Skeleton";
import { useProfile } from "@/context/SessionContext";
import { useCaseDetail } from "@/hooks/supervisor/useCases";
import type { CaseKind } from "@/lib/decisions/caseRequests";
import { formatViolation } from "@shared/format/charge";
import { joinDetails } from "@shared/format/text";
import { formatDateTime } from "@shared/format/time";

import { CaseOutcome } from "./CaseOutcome";
import { DecisionForm } from "./DecisionForm";
import { DisputeStatements } from "./DisputeStatements";
import { EvidenceSections } from "./EvidenceSections";
import { ReviewReasonCard } from "./ReviewReasonCard";

interface CaseDetailLayoutProps {
  kind: CaseKind;
  caseId: string;
  title: string;
}

export function CaseDetailLayout({ kind, caseId, title }: CaseDetailLayoutProps): ReactNode {
  const { timeZone } = useProfile().operator;
  const { data: detail, error, refetch } = useCaseDetail(kind, caseId);
  const header = <StackHeader title={title} />;

  if (!detail) {
    return (
      <Screen header={header}>
        {error ? (
          <ErrorState title={`Couldn't load this ${kind}`} error={error} onRetry={refetch} />
        ) : (
          <Skeleton height={140} count={3} />
        )}
      </Screen>
    );
  }

  const { charge, status } = detail;
  return (
    <Screen
      // A decision returns the screen to the top, where its outcome appears.
      key={status}
      header={header}
      footer={status === "open" && <DecisionForm kind={kind} detail={detail} />}
      onRefresh={refetch}
    >
      <ChargeHero charge={charge} />
      <ListRow
        title={formatViolation(charge)}
        subtitle={joinDetails(charge.zoneName, formatDateTime(charge.issuedAt, timeZone))}
        trailing={<ChargeStatusBadge status={charge.status} />}
      />
      <CaseOutcome detail={detail} />
      {"reason" in detail ? (
        <ReviewReasonCard review={detail} />
      ) : (
        <DisputeStatements statements={detail.statements} />
      )}
      <EvidenceSections detail={detail} />
    </Screen>
  );
}
