import { useState } from "react";

interface TextState {
  value: string;
  onChangeText: (text: string) => void;
}

/**
 * Shows typed text at once. A sheet's portal passes `value` one render late, and React Native would
 * meanwhile write the old text back into the input.
 */
export function useMirroredText({ value, onChangeText }: TextState): TextState {
  const [state, setState] = useState({ value, text: value });
  if (value !== state.value) setState({ value, text: value });

  return {
    value: state.text,
    onChangeText: (text) => {
      setState({ value, text });
      onChangeText(text);
    },
  };
}
