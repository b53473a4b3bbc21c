import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import type { VehicleCheck } from "@/lib/checks/vehicleCheck";

import {
  formatCheckSource,
  formatRegionMismatch,
  formatVerdictTitle,
  VERDICT_STYLES,
} from "./verdictText";

export function VerdictBanner({ check }: { check: VehicleCheck }): ReactNode {
  const { tone, icon } = VERDICT_STYLES[check.verdict];
  const isAuthorised = check.verdict === "authorised";
  const regionMismatch = formatRegionMismatch(check);

  return (
    <Banner
      tone={tone}
      icon={isAuthorised ? "shield" : icon}
      title={formatVerdictTitle(check)}
      message={formatCheckSource(check)}
      isBlocking={isAuthorised}
    >
      {regionMismatch !== null && (
        <Row gap="md">
          <Icon name="globe" size={24} colour="warning" />
          <Text variant="detailStrong">{regionMismatch}</Text>
        </Row>
      )}
    </Banner>
  );
}
