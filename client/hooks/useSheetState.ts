import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";

/** The content of a sheet, or null. A sheet is drawn above every screen, so leaving closes it. */
export function useSheetState<Content>(): [Content | null, (content: Content | null) => void] {
  const isFocused = useIsFocused();
  const [content, setContent] = useState<Content | null>(null);
  if (!isFocused && content !== null) setContent(null);
  return [content, setContent];
}
