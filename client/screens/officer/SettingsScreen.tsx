import type { ReactNode } from "react";

import { PrinterCard } from "@/components/printer/PrinterCard";
import { AppearanceSection } from "@/components/settings/AppearanceSection";
import { PermissionsSection } from "@/components/settings/PermissionsSection";
import { PrivacySection } from "@/components/settings/PrivacySection";
import { ProfileCard } from "@/components/settings/ProfileCard";
import { SignOutButton } from "@/components/settings/SignOutButton";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useRuntime } from "@/context/RuntimeContext";
import { useSyncSummary } from "@/hooks/sync/useSyncSummary";
import type { ScreenProps } from "@/navigation/routes";

export default function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactNode {
  const { services } = useRuntime();
  const sync = useSyncSummary();

  return (
    <Screen header={<StackHeader title="Settings" />}>
      <ProfileCard />
      <AppearanceSection />
      <Section title="This phone">
        <PrinterCard />
        <Card>
          <ListRow
            icon={sync.icon}
            tone={sync.tone}
            title="Sync status"
            subtitle={sync.title}
            onPress={() => navigation.navigate("SyncStatus")}
          />
        </Card>
      </Section>
      <PermissionsSection />
      <PrivacySection />
      <SignOutButton />
      <Text variant="detail" colour="foregroundMuted" align="center">
        Kerbline {services.appLifecycle.appVersion}
      </Text>
    </Screen>
  );
}
