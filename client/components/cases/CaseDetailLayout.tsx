import type { ReactNode } from "react";

import { ChargeHero } from "@/components/charges/ChargeHero";
import { DisputeCard } from "@/components/charges/ChargeOutcomeCards";
import { ChargeStatusBadge } from "@/components/charges/ChargeStatusBadge";
import { ErrorState } from "@/components/ui/ErrorState";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { Skeleton } from "@/components/ui/Skeleton";
import { useProfile } from "@/context/SessionContext";
import { useCaseDetail } from "@/hooks/cases/useCases";
import { useLatch } from "@/hooks/ui/useLatch";
import type { CaseKind } from "@/lib/cases/caseRequests";
import { formatViolation } from "@shared/format/charge";
import { joinDetails } from "@shared/format/text";
import { formatDateTime } from "@shared/format/time";

import { CaseOutcome } from "./CaseOutcome";
import { DecisionForm } from "./DecisionForm";
import { DisputeStatements } from "./DisputeStatements";
import { EvidenceSections } from "./EvidenceSections";
import { NextCaseButton } from "./NextCaseButton";
import { ReviewReasonCard } from "./ReviewReasonCard";

interface CaseDetailLayoutProps {
  kind: CaseKind;
  caseId: string;
  title: string;
  onOpenCase: (caseId: string) => void;
}

export function CaseDetailLayout({
  kind,
  caseId,
  title,
  onOpenCase,
}: CaseDetailLayoutProps): ReactNode {
  const { timeZone } = useProfile().operator;
  const { data: detail, error, refetch } = useCaseDetail(kind, caseId);
  const wasOpen = useLatch(detail?.status === "open");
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
  const footer =
    status === "open" ? (
      <DecisionForm detail={detail} />
    ) : (
      <NextCaseButton kind={kind} decidedCaseId={caseId} onOpenCase={onOpenCase} />
    );

  return (
    <Screen
      // A decision returns the screen to the top, where its outcome appears.
      key={status}
      header={header}
      footer={wasOpen && footer}
      onRefresh={refetch}
    >
      <ChargeHero charge={charge} />
      <ListRow
        title={formatViolation(charge)}
        badge={<ChargeStatusBadge status={charge.status} />}
        subtitle={joinDetails(charge.zoneName, formatDateTime(charge.issuedAt, timeZone))}
      />
      <CaseOutcome detail={detail} />
      {"reason" in detail ? (
        <>
          <ReviewReasonCard review={detail} />
          {charge.dispute && <DisputeCard dispute={charge.dispute} />}
        </>
      ) : (
        <DisputeStatements dispute={detail} />
      )}
      <EvidenceSections detail={detail} />
    </Screen>
  );
}
