import { Button, Paper } from "@mantine/core";
import type { ReactNode } from "react";
import { Map } from "react-feather";
import { Link } from "react-router";

import { EmptyState } from "../ui/EmptyState";

export function NoZonesNotice(): ReactNode {
  return (
    <Paper>
      <EmptyState
        icon={Map}
        title="Add a zone first"
        message="Everything on this page applies to a zone, and you have none yet."
        action={
          <Button component={Link} to="/zones">
            Go to Zones
          </Button>
        }
      />
    </Paper>
  );
}
