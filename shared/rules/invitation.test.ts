import { buildUser } from "@test/factories/entities";

import { needsInvitation } from "./invitation";

const officer = buildUser({ role: "officer" });

describe("needsInvitation", () => {
  it.each([
    ["a new officer", officer, undefined],
    ["a first role", officer, { ...officer, role: null }],
    ["new console access", { ...officer, isAdministrator: true }, officer],
    ["a new email", { ...officer, email: "new@operator.test" }, officer],
    ["a reactivation", officer, { ...officer, active: false }],
  ])("is true for %s", (_description, user, previousUser) => {
    expect(needsInvitation(user, previousUser)).toBe(true);
  });

  it.each([
    ["a new user without access", { ...officer, role: null }, undefined],
    ["another role", { ...officer, role: "supervisor" }, officer],
    ["a deactivation", { ...officer, active: false }, officer],
  ])("is false for %s", (_description, user, previousUser) => {
    expect(needsInvitation(user, previousUser)).toBe(false);
  });
});
