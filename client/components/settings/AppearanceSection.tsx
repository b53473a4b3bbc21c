import type { ReactNode } from "react";
import { useStore } from "zustand";

import { Chip, ChipGroup } from "@/components/ui/Chip";
import type { IconName } from "@/components/ui/Icon";
import { Section } from "@/components/ui/Section";
import { useRuntime } from "@/context/RuntimeContext";
import { useAction } from "@/hooks/ui/useAction";
import type { Preferences } from "@/lib/settings/preferencesStore";

const APPEARANCE_OPTIONS: {
  appearance: Preferences["appearance"];
  label: string;
  icon: IconName;
}[] = [
  { appearance: "system", label: "System", icon: "smartphone" },
  { appearance: "light", label: "Light", icon: "sun" },
  { appearance: "dark", label: "Dark", icon: "moon" },
];

export function AppearanceSection(): ReactNode {
  const { preferences } = useRuntime();
  const selectedAppearance = useStore(preferences, (state) => state.appearance);
  const [savePreferences] = useAction(preferences.savePreferences);

  return (
    <Section title="Appearance">
      <ChipGroup>
        {APPEARANCE_OPTIONS.map(({ appearance, label, icon }) => (
          <Chip
            key={appearance}
            label={label}
            icon={icon}
            isSelected={appearance === selectedAppearance}
            onPress={() => savePreferences({ appearance })}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
