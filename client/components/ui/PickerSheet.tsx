import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { type ReactNode, useState } from "react";
import { type ListRenderItemInfo, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACE } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import { matchesSearch } from "@/lib/matchesSearch";

import { Icon } from "./Icon";
import { Column } from "./Layout";
import { ListRow } from "./ListRow";
import { SearchField } from "./SearchField";
import { SheetFrame } from "./Sheet";
import { SpringPressable } from "./SpringPressable";
import { Text } from "./Text";

/** A longer list fills the screen and has a search field. */
const MAX_UNSEARCHABLE_OPTION_COUNT = 8;

export interface PickerOption<Value> {
  value: Value;
  label: string;
  detail?: string;
}

export interface PickerSheetProps<Value> {
  title: string;
  options: PickerOption<Value>[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
  /** Called after `onSelect`, and when the user closes the sheet. */
  onClose: () => void;
  /** Offers the search text itself as a last option, or returns null if it is not valid. */
  createCustomOption?: (searchText: string) => PickerOption<Value> | null;
}

export function PickerSheet<Value>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
  createCustomOption,
}: PickerSheetProps<Value>): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.lg;
  const borderColor = usePalette().outline;
  const [searchText, setSearchText] = useState("");
  const isSearchable = options.length > MAX_UNSEARCHABLE_OPTION_COUNT;

  const matchingOptions = options.filter(({ label, detail = "" }) =>
    matchesSearch(`${label} ${detail}`, searchText),
  );
  const customOption = searchText.trim() === "" ? null : createCustomOption?.(searchText.trim());

  function selectValue(value: Value): void {
    onSelect(value);
    onClose();
  }

  return (
    <SheetFrame onClose={onClose} isFullHeight={isSearchable}>
      <BottomSheetFlatList
        data={customOption ? [...matchingOptions, customOption] : matchingOptions}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.content, { paddingBottom }]}
        ListHeaderComponent={
          <Column gap="md" style={styles.header}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {isSearchable && (
              <SearchField label="Search" value={searchText} onChangeText={setSearchText} />
            )}
          </Column>
        }
        ListEmptyComponent={<Text colour="foregroundMuted">Nothing matches your search.</Text>}
        renderItem={({ item, index }: ListRenderItemInfo<PickerOption<Value>>) => (
          <SpringPressable
            role="radio"
            aria-label={item.label}
            aria-checked={item.value === selectedValue}
            onPress={() => selectValue(item.value)}
            style={[styles.option, index > 0 && styles.separated, { borderColor }]}
          >
            <ListRow
              icon={item === customOption ? "plus" : undefined}
              title={item.label}
              subtitle={item.detail}
              trailing={item.value === selectedValue && <Icon name="check" colour="primary" />}
            />
          </SpringPressable>
        )}
      />
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg },
  header: { paddingBottom: SPACE.xs },
  option: { paddingVertical: SPACE.xs },
  separated: { borderTopWidth: StyleSheet.hairlineWidth },
});
