import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import type { IconName } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Layout";
import { useSession } from "@/context/SessionContext";
import type { IssueFlow } from "@/hooks/issue/useIssueFlow";
import { useAction } from "@/hooks/ui/useAction";
import { DISCARD_CONFIRMATION } from "@/lib/issue/draftText";
import type { IssueWarning } from "@/lib/issue/issueWarnings";

const WARNING_ICONS: Record<IssueWarning["reason"], IconName> = {
  flag_resolved: "flag",
  observation_ended: "eye-off",
  code_archived: "archive",
  clock_changed: "clock",
};

const BUTTON_PROPS = { variant: "secondary", size: "small", flexGrow: 1 } as const;

/** What has changed since the charge was started, and the officer's choices. */
export function IssueWarnings({
  flow: { draft, warnings, updateDraft },
}: {
  flow: IssueFlow;
}): ReactNode {
  const navigation = useNavigation();
  const session = useSession();

  const [discardCharge] = useAction(async () => {
    if (!(await session.services.dialogs.askConfirmation(DISCARD_CONFIRMATION))) return;
    await session.draft.discardDraft();
    navigation.goBack();
  });

  function renderContinuation({ reason }: IssueWarning): ReactNode {
    switch (reason) {
      case "observation_ended":
        // The step's own button starts another observation.
        return null;
      case "code_archived":
        return (
          <Button
            {...BUTTON_PROPS}
            label="Choose another"
            onPress={() => updateDraft({ violationCodeId: null, step: "violation" })}
          />
        );
      case "flag_resolved":
      case "clock_changed":
        return (
          <Button
            {...BUTTON_PROPS}
            label="Charge anyway"
            onPress={() =>
              updateDraft({ acceptedReviewReasons: [...draft.acceptedReviewReasons, reason] })
            }
          />
        );
    }
  }

  return warnings.map((warning) => (
    <Banner
      key={warning.reason}
      tone="warning"
      icon={WARNING_ICONS[warning.reason]}
      title={warning.title}
      message={warning.message}
      isBlocking
    >
      <Row canWrap>
        <Button {...BUTTON_PROPS} label="Discard" onPress={discardCharge} />
        {renderContinuation(warning)}
      </Row>
    </Banner>
  ));
}
