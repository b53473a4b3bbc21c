import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { Toggle } from "@/components/ui/Toggle";
import { useSession } from "@/context/SessionContext";
import { useOpenOwnTimeline } from "@/hooks/timeline/useOpenOwnTimeline";
import { useAction } from "@/hooks/ui/useAction";

export function PrivacySection(): ReactNode {
  const navigation = useNavigation();
  const openOwnTimeline = useOpenOwnTimeline();
  const { diagnostics } = useSession();
  const isEnabled = useStore(diagnostics, (state) => state.isEnabled);
  const [setEnabled] = useAction(diagnostics.setEnabled);

  return (
    <Section title="Privacy">
      <Card>
        <ListRow
          icon="shield"
          title="Data we collect"
          subtitle="And who can see it"
          onPress={() => navigation.navigate("DataCollection")}
        />
        <ListRow
          icon="clock"
          title="My timeline"
          subtitle="What your supervisor sees"
          onPress={openOwnTimeline}
        />
        <ListRow
          icon="activity"
          title="Share diagnostics"
          subtitle="Error reports, without plates or positions"
          trailing={
            <Toggle accessibilityLabel="Share diagnostics" isOn={isEnabled} onChange={setEnabled} />
          }
        />
      </Card>
    </Section>
  );
}
