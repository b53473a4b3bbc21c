import fc from "fast-check";

import { flags } from "@server/db/schema";

import { countDiscrepancies, NO_DISCREPANCIES } from "./countDiscrepancies";
import { FAULTS } from "./faultyNetwork";
import { createSimulatedPhone } from "./simulatedPhone";
import { buildJob, runJobs } from "./workload";
import { buildFlag } from "../factories/entities";
import { createTestOperator } from "../factories/testOperator";
import { setUpTestServer } from "../support/setUpTestServer";

const server = setUpTestServer();

const planArbitrary = fc.record({
  photoCount: fc.integer({ min: 1, max: 3 }),
  printCount: fc.nat(2),
  hasPin: fc.boolean(),
  isWarning: fc.boolean(),
  hasCorrection: fc.boolean(),
  resolvesFlag: fc.boolean(),
});

const phoneArbitrary = fc.record({
  plans: fc.array(planArbitrary, { minLength: 1, maxLength: 3 }),
  faults: fc.array(fc.constantFrom(null, null, null, ...FAULTS), { minLength: 10, maxLength: 30 }),
});

it("stores every record exactly once under any sequence of faults", async () => {
  const property = fc.asyncProperty(fc.tuple(phoneArbitrary, phoneArbitrary), async (phones) => {
    const operator = await createTestOperator(server);
    const flag = buildFlag({ zoneId: operator.zone.id });
    await operator.db.insert(flags, flag);

    const jobLists = await Promise.all(
      phones.map(async ({ plans, faults }) => {
        const remainingFaults = [...faults];
        const phone = await createSimulatedPhone(
          operator,
          () => server.url,
          () => remainingFaults.shift() ?? null,
        );
        const jobs = plans.map((plan) =>
          buildJob(operator, { ...plan, queueItemId: plan.resolvesFlag ? flag.id : undefined }),
        );
        await runJobs(operator.db, phone, jobs);
        return jobs;
      }),
    );

    expect(await countDiscrepancies(operator.db, server.photoStorage, jobLists.flat())).toEqual(
      NO_DISCREPANCIES,
    );
  });

  await fc.assert(property, { seed: 20270107, numRuns: 12 });
});

it("counts the records of a job that never synced as lost", async () => {
  const operator = await createTestOperator(server);
  const job = buildJob(operator, { photoCount: 2, printCount: 1, hasPin: true });

  expect(await countDiscrepancies(operator.db, server.photoStorage, [job])).toMatchObject({
    lostRecords: 12,
    wrongPhotoHashes: 4,
    wrongPrintCounts: 1,
  });
});
