import { randomUUID } from "node:crypto";

import { getProfileEndpoint } from "@shared/schemas/auth";
import { userEndpoints } from "@shared/schemas/console/users";
import { createTestOperator, type TestOperator } from "@test/factories/testOperator";
import { listQueuedEmails } from "@test/support/jobs";
import { setUpTestServer } from "@test/support/setUpTestServer";

const server = setUpTestServer();
let operator: TestOperator;
let newEmail: string;

beforeEach(async () => {
  operator = await createTestOperator(server);
  newEmail = `${randomUUID()}@operator.test`;
});

function updateUser({ id }: { id: string }, body: object) {
  return operator.administrator.callEndpoint(userEndpoints.update, { params: { id }, body });
}

describe("changing a user's email", () => {
  it("invites the new address", async () => {
    await updateUser(operator.officer, { email: newEmail });

    expect(await listQueuedEmails(operator.db)).toMatchObject([
      { kind: "invitation", recipient: newEmail },
    ]);
  });

  it("signs out the owner of the old address", async () => {
    await updateUser(operator.officer, { email: newEmail });

    expect((await operator.officer.callEndpoint(getProfileEndpoint)).status).toBe(401);
  });

  it("keeps the session of an administrator who changes their own", async () => {
    await updateUser(operator.administrator, { email: newEmail });

    expect((await operator.administrator.callEndpoint(userEndpoints.list)).status).toBe(200);
  });
});

describe("changing a user's role", () => {
  it("invites a user who had no role", async () => {
    const user = await operator.createUser({ role: null });

    await updateUser(user, { role: "officer" });

    expect(await listQueuedEmails(operator.db)).toMatchObject([
      { kind: "invitation", recipient: user.email },
    ]);
  });

  it("sends no email to a user who had a role", async () => {
    await updateUser(operator.officer, { role: "supervisor" });

    expect(await listQueuedEmails(operator.db)).toEqual([]);
  });
});
