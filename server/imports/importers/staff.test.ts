import { undoImportEndpoint } from "@shared/schemas/console/imports";
import { userEndpoints } from "@shared/schemas/console/users";
import { importContent } from "@test/factories/console";
import { createTestOperator } from "@test/factories/testOperator";
import { listQueuedEmails } from "@test/support/jobs";
import { setUpTestServer } from "@test/support/setUpTestServer";

const server = setUpTestServer();

function importStaff(administrator, ...rows) {
  return importContent(administrator, "staff", ["Full name,E-mail,Role,Zones", ...rows].join("\n"));
}

async function findUser(administrator, search) {
  return (await administrator.callEndpoint(userEndpoints.list, { query: { search } })).body
    .items[0];
}

describe("importing staff", () => {
  it("creates an officer with their zones", async () => {
    const { administrator, id, otherZone } = await createTestOperator(server);

    await importStaff(
      administrator,
      `Ana Reis,Ana@${id}.test,Civil Enforcement Officer,Station Road`,
    );

    expect(await findUser(administrator, "Ana Reis")).toMatchObject({
      email: `ana@${id}.test`,
      role: "officer",
      zoneIds: [otherZone.id],
      isAdministrator: false,
    });
  });

  it("invites a person once when the file is imported twice", async () => {
    const { administrator, db, id } = await createTestOperator(server);
    await importStaff(administrator, `Ana Reis,ana@${id}.test,Supervisor,`);

    await importStaff(administrator, `Ana Reis,ana@${id}.test,Supervisor,`);

    expect(await listQueuedEmails(db)).toHaveLength(1);
  });

  it("changes the zones of the person with that email", async () => {
    const { administrator, officer, otherZone } = await createTestOperator(server);

    await importStaff(administrator, `${officer.name},${officer.email},Officer,Station Road`);

    expect(await findUser(administrator, officer.email)).toMatchObject({
      id: officer.id,
      zoneIds: [otherZone.id],
    });
  });

  it("does not change an administrator", async () => {
    const { administrator } = await createTestOperator(server);

    const response = await importStaff(
      administrator,
      `Someone Else,${administrator.email},Officer,`,
    );

    expect(response.error.fields["Row 2"]).toContain("imports do not change");
  });

  it("asks before it reactivates someone", async () => {
    const { administrator, createUser } = await createTestOperator(server);
    const { name, email } = await createUser({ active: false });

    const response = await importStaff(administrator, `${name},${email},Officer,Market Square`);

    expect(response.error.fields.acceptImplausibleValues).toContain("deactivated earlier");
  });

  it("names an email of another operator, and invites nobody", async () => {
    const { administrator, db, id } = await createTestOperator(server);
    const { email } = (await createTestOperator(server)).officer;

    const response = await importStaff(
      administrator,
      `Ana Reis,ana@${id}.test,Officer,`,
      `Tom Hale,${email},Officer,`,
    );

    expect(response.error.fields.file).toContain(email);
    expect(await listQueuedEmails(db)).toEqual([]);
  });

  it("deactivates the people that an undone import added", async () => {
    const { administrator, id } = await createTestOperator(server);
    const { body } = await importStaff(
      administrator,
      `Ana Reis,ana@${id}.test,Officer,Station Road`,
    );

    await administrator.callEndpoint(undoImportEndpoint, { params: { id: body.importId } });

    expect(await findUser(administrator, "Ana Reis")).toMatchObject({ active: false });
  });
});
