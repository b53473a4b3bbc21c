// CONVERGENCE_SEED and CONVERGENCE_RUN_COUNT try other scenarios than those of `npm test`.
import { mapAsync } from "es-toolkit";
import fc from "fast-check";

import { UNDO_INTERVAL_MS } from "@/lib/outbox/enqueueWithUndo";
import { createSession } from "@server/features/accounts/signIn";

import { ACTIONS, type Phone, PLATES, restoreSignal } from "./actions";
import { readPhoneState, readServerState } from "./states";
import { createTestOperator, type TestOperator, type TestUser } from "../factories/testOperator";
import { createSocketDevice, startConnectedSession } from "../support/connectedPhone";
import { setUpTestServer } from "../support/setUpTestServer";
import { stopTestRuntimes } from "../support/testRuntime";
import { waitUntil } from "../support/waitUntil";

const SEED = Number(process.env.CONVERGENCE_SEED ?? 20270108);
const RUN_COUNT = Number(process.env.CONVERGENCE_RUN_COUNT ?? 3);
const STEP_COUNT = 80;

// The office and the phones use separate API processes.
const officeServer = setUpTestServer();
const phoneServer = setUpTestServer();

const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  phoneIndex: fc.nat(2),
  plate: fc.constantFrom(...PLATES),
  zoneName: fc.constantFrom("zone", "otherZone"),
  choice: fc.nat(50),
});

const scenarioArbitrary = fc.noBias(
  fc.record({
    hasOfficerTwoPhones: fc.boolean(),
    steps: fc.array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT }),
  }),
);

async function startPhone(operator: TestOperator, user: TestUser): Promise<Phone> {
  const token = await createSession(operator.db, user.id, "phone");
  const services = createSocketDevice(phoneServer, operator, { ...user, token });
  const session = await startConnectedSession(services);
  const phone = {
    user,
    services,
    session,
    losesResponses: false,
    startedShiftIds: new Set<string>(),
  };
  services.httpClient.interceptors.response.use((response) => {
    if (phone.losesResponses) throw new Error("The response was dropped");
    return response;
  });
  return phone;
}

function listUnsentItems({ session }: Phone) {
  return session.outbox.getState().items.filter(({ refusalCode }) => refusalCode === null);
}

it("gives every phone the server's state once signal returns, without a manual sync", async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async ({ hasOfficerTwoPhones, steps }) => {
    const operator = await createTestOperator(officeServer);
    const secondUser = hasOfficerTwoPhones ? operator.officer : await operator.createUser();
    const users = [operator.officer, secondUser, operator.supervisor];
    const phones = await mapAsync(users, (user) => startPhone(operator, user));
    const officeRecords = [];

    for (const { action, phoneIndex, zoneName, ...values } of steps) {
      await ACTIONS[action]({
        ...values,
        operator,
        officeRecords,
        phone: phones[phoneIndex],
        zone: operator[zoneName],
      });
    }
    for (const phone of phones) {
      await restoreSignal(phone);
      phone.services.deviceClock.advanceTime(UNDO_INTERVAL_MS);
    }

    await waitUntil(() => expect(phones.flatMap(listUnsentItems)).toEqual([]));
    const expectedStates = await mapAsync(phones, readServerState);
    await waitUntil(async () =>
      expect(await mapAsync(phones, readPhoneState)).toEqual(expectedStates),
    );
  });

  // A failure can depend on timing, so shrinking it would mislead.
  await fc.assert(property.afterEach(stopTestRuntimes), {
    seed: SEED,
    numRuns: RUN_COUNT,
    endOnFailure: true,
  });
});
