import type { DatePickerBaseProps } from "react-native-ui-datepicker";

import { getTint, MIN_TOUCH_SIZE, RADIUS, TEXT_STYLES } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";

import { Icon } from "./Icon";

const MONDAY = 1;
const MAX_WEEK_COUNT = 6;
const WEEKDAYS_HEIGHT = 32;
const HEADER_BUTTON_STYLE = {
  minWidth: MIN_TOUCH_SIZE,
  minHeight: MIN_TOUCH_SIZE,
  alignItems: "center",
  justifyContent: "center",
} as const;

type CalendarAppearance = Pick<
  DatePickerBaseProps,
  "firstDayOfWeek" | "monthsFormat" | "containerHeight" | "weekdaysHeight" | "components" | "styles"
>;

/** Returns the props that give the date picker the app's theme. */
export function useCalendarAppearance(): CalendarAppearance {
  const palette = usePalette();
  const cellLabel = { ...TEXT_STYLES.body, color: palette.foreground };
  const headerLabel = { ...TEXT_STYLES.bodyStrong, color: palette.foreground };
  const selectedCell = { backgroundColor: palette.primary, borderRadius: RADIUS.tile };
  const selectedLabel = { ...TEXT_STYLES.bodyStrong, color: palette.onPrimary };

  return {
    firstDayOfWeek: MONDAY,
    monthsFormat: "short",
    weekdaysHeight: WEEKDAYS_HEIGHT,
    containerHeight: WEEKDAYS_HEIGHT + MAX_WEEK_COUNT * MIN_TOUCH_SIZE,
    components: { IconPrev: <Icon name="chevron-left" />, IconNext: <Icon name="chevron-right" /> },
    styles: {
      button_prev: HEADER_BUTTON_STYLE,
      button_next: HEADER_BUTTON_STYLE,
      month_selector: HEADER_BUTTON_STYLE,
      year_selector: HEADER_BUTTON_STYLE,
      month_selector_label: headerLabel,
      year_selector_label: headerLabel,
      weekday_label: { ...TEXT_STYLES.label, color: palette.foregroundMuted },
      day_label: cellLabel,
      month_label: cellLabel,
      year_label: cellLabel,
      selected: selectedCell,
      selected_month: selectedCell,
      active_year: selectedCell,
      selected_label: selectedLabel,
      selected_month_label: selectedLabel,
      active_year_label: selectedLabel,
      range_fill: { backgroundColor: getTint(palette, "primary") },
      range_middle: { backgroundColor: "transparent" },
      range_middle_label: cellLabel,
      disabled: { opacity: 0.35 },
    },
  };
}
