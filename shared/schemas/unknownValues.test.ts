import { buildCharge, buildFlag } from "@test/factories/entities";

import { chargeSchema } from "./charges";
import { flagSchema } from "./queue";

describe("a response from a newer server", () => {
  it("keeps a charge whose status is new", () => {
    const charge = { ...buildCharge(), status: "written_off" };

    expect(chargeSchema.parse(charge)).toMatchObject({ id: charge.id, status: "unknown" });
  });

  it("keeps a charge whose advisory is new", () => {
    const charge = { ...buildCharge(), advisories: ["near_match", "low_emission"] };

    expect(chargeSchema.parse(charge).advisories).toEqual(["near_match", "unknown"]);
  });

  it("shows a flag with a new outcome as resolved", () => {
    const flag = { ...buildFlag(), status: "resolved", outcome: "towed" };

    expect(flagSchema.parse(flag)).toMatchObject({ status: "resolved", outcome: null });
  });
});
