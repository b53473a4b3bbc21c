import { Alert, Anchor } from "@mantine/core";
import type { ReactNode } from "react";
import { Mail } from "react-feather";
import { Link } from "react-router";

import { formatCount } from "@shared/format/text";

export function FailedEmailAlert({ emailCount }: { emailCount: number }): ReactNode {
  if (emailCount === 0) return null;
  return (
    <Alert color="danger" role="status" icon={<Mail aria-hidden />}>
      {formatCount(emailCount, "email")} could not be sent.{" "}
      <Anchor component={Link} to="/emails" inherit underline="always">
        See why
      </Anchor>
    </Alert>
  );
}
