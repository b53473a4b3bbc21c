import { Button } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import type { ReactNode } from "react";
import { Upload } from "react-feather";

import type { ImportEntity } from "@shared/schemas/console/importFields";

import { ImportModal } from "./ImportModal";

export function ImportButton({
  entity,
  label = "Import",
}: {
  entity: ImportEntity;
  label?: string;
}): ReactNode {
  const [isOpen, modal] = useDisclosure();
  return (
    <>
      <Button variant="default" leftSection={<Upload size={18} aria-hidden />} onClick={modal.open}>
        {label}
      </Button>
      {isOpen && <ImportModal entity={entity} onClose={modal.close} />}
    </>
  );
}
