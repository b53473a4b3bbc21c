import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Layout";
import { ScreenFrame } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { SPACE } from "@/constants/theme";
import { useOpenCaseCounts } from "@/hooks/cases/useCases";
import type { CaseKind } from "@/lib/cases/caseRequests";
import { joinDetails } from "@shared/format/text";
import type { CaseListStatus } from "@shared/schemas/decisions";

import { CaseList } from "./CaseList";

interface CaseListLayoutProps {
  kind: CaseKind;
  title: string;
  onOpenCase: (caseId: string) => void;
}

export function CaseListLayout({ kind, title, onOpenCase }: CaseListLayoutProps): ReactNode {
  const [status, setStatus] = useState<CaseListStatus>("open");
  const openCount = useOpenCaseCounts()[kind];

  return (
    <ScreenFrame header={<StackHeader title={title} />}>
      <Row style={styles.filters}>
        <Chip
          label={joinDetails("Open", openCount > 0 && String(openCount))}
          isSelected={status === "open"}
          onPress={() => setStatus("open")}
        />
        <Chip
          label="Decided"
          isSelected={status === "decided"}
          onPress={() => setStatus("decided")}
        />
      </Row>
      <CaseList key={status} kind={kind} status={status} onOpenCase={onOpenCase} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: SPACE.lg } });
