import { Button, type ButtonProps, FileButton } from "@mantine/core";
import { type ReactNode, useRef } from "react";

interface ChooseFileButtonProps extends ButtonProps {
  extensions: string;
  onChoose: (file: File) => void;
}

export function ChooseFileButton({
  extensions,
  onChoose,
  ...buttonProps
}: ChooseFileButtonProps): ReactNode {
  const resetInputRef = useRef<() => void>(null);

  function chooseFile(file: File | null): void {
    if (file) onChoose(file);
    // Otherwise, choosing the same file after correcting it fires no event.
    resetInputRef.current?.();
  }

  return (
    <FileButton accept={extensions} resetRef={resetInputRef} onChange={chooseFile}>
      {(props) => <Button {...props} {...buttonProps} />}
    </FileButton>
  );
}
