import type { ReactNode } from "react";

import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { useProfile } from "@/context/SessionContext";
import { formatDateTime } from "@shared/format/time";
import type { DisputeStatement } from "@shared/schemas/disputes";

import { CASE_ICONS } from "./caseAppearances";
import { Quotation } from "./Quotation";

export function DisputeStatements({ statements }: { statements: DisputeStatement[] }): ReactNode {
  const { timeZone } = useProfile().operator;
  return statements.map(({ id, statement, submittedAt }, index) => (
    <Card key={id}>
      <ListRow
        icon={CASE_ICONS.dispute}
        title={index === 0 ? "Motorist's statement" : "Further statement"}
        subtitle={formatDateTime(submittedAt, timeZone)}
      />
      <Quotation text={statement} />
    </Card>
  ));
}
