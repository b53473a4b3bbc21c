import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Layout";
import type { ChargeForm } from "@/hooks/issue/useChargeForm";
import { EMPTY_DETAILS } from "@/lib/issue/chargeDraft";
import { formatCount } from "@shared/format/text";

/** Asks whether the details entered for the previous plate belong to the new one. */
export function PlateChangeBanner({
  flow: { draft, updateDraft },
}: {
  flow: ChargeForm;
}): ReactNode {
  const { plate, detailsPlate, photos } = draft;
  const content =
    photos.length > 0 ? `details and ${formatCount(photos.length, "photo")}` : "details";

  return (
    <Banner
      tone="warning"
      icon="help-circle"
      title="Is this the same vehicle?"
      message={`This charge has the ${content} of ${detailsPlate}.`}
      isBlocking
    >
      <Row canWrap>
        <Button
          label="No, clear"
          variant="secondary"
          size="small"
          flexGrow={1}
          onPress={() => updateDraft(EMPTY_DETAILS)}
        />
        <Button
          label="Yes, keep"
          variant="secondary"
          size="small"
          flexGrow={1}
          onPress={() => updateDraft({ detailsPlate: plate })}
        />
      </Row>
    </Banner>
  );
}
