import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { Text } from "@/components/ui/Text";
import { useProfile } from "@/context/SessionContext";
import type { CaseDetail } from "@/lib/cases/caseRequests";
import { joinDetails } from "@shared/format/text";
import { formatDateTime } from "@shared/format/time";

import { CASE_STATUS_APPEARANCES } from "./caseAppearances";
import { Quotation } from "./Quotation";

/** Who decided the case, when and why. An open case has no outcome. */
export function CaseOutcome({ detail }: { detail: CaseDetail }): ReactNode {
  const { timeZone } = useProfile().operator;
  const { status, decidedAt, decidedByName, note } = detail;
  if (decidedAt === null) return null;

  const { label, tone, icon } = CASE_STATUS_APPEARANCES[status];
  return (
    <Banner
      tone={tone}
      icon={icon}
      title={label}
      message={joinDetails(decidedByName, formatDateTime(decidedAt, timeZone))}
    >
      <Text selectable>{note ?? "The charge had already been cancelled."}</Text>
      {"reply" in detail && detail.reply !== null && (
        <Quotation text={`Reply sent: ${detail.reply}`} />
      )}
    </Banner>
  );
}
