import { Button } from "@mantine/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Download } from "react-feather";

import { downloadReport, type ImportDraft, type ReportName } from "../../lib/imports";
import { showError } from "../../lib/notifications";

interface ReportButtonProps {
  draft: ImportDraft;
  reportName: ReportName;
  children: ReactNode;
}

export function ReportButton({ draft, reportName, children }: ReportButtonProps): ReactNode {
  const { mutate, isPending } = useMutation({
    mutationFn: () => downloadReport(draft, reportName),
    onError: showError,
  });
  return (
    <Button
      variant="default"
      size="sm"
      leftSection={<Download size={16} aria-hidden />}
      loading={isPending}
      onClick={() => mutate()}
    >
      {children}
    </Button>
  );
}
