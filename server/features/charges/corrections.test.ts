import { isPayable } from "@shared/rules/chargeState";
import { type Charge, createChargeEndpoint } from "@shared/schemas/charges";
import { decideReviewEndpoint } from "@shared/schemas/reviews";
import { buildDecision, openDispute } from "@test/factories/decisions";
import { getNoonTimeZone } from "@test/factories/entities";
import { createJpeg } from "@test/factories/images";
import { createTestOperator, type TestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";
import { createTestClient } from "@test/support/testClient";

import { storeChargePhoto } from "./chargePhotos";
import { getCharge } from "./queries";
import { getChargePath } from "../operators/portalPaths";

const server = setUpTestServer();
let operator: TestOperator;
let original: Charge;

async function postCharge(overrides = {}, user = operator.officer) {
  return user.callEndpoint(createChargeEndpoint, { body: operator.buildNotice(overrides) });
}

async function correctOriginal(overrides = {}) {
  return (
    await postCharge({ replacesChargeId: original.id, photoIds: original.photoIds, ...overrides })
  ).body;
}

const reloadCharge = ({ id }) => getCharge(operator.db, id);

async function decideCorrection(decision) {
  const [params] = (await reloadCharge(original)).reviews;
  await operator.supervisor.callEndpoint(decideReviewEndpoint, {
    params,
    body: buildDecision(decision),
  });
}

beforeEach(async () => {
  operator = await createTestOperator(server, { timeZone: getNoonTimeZone() });
  original = (await postCharge()).body;
});

describe("a correction of the colour", () => {
  it("cancels the original and links to it", async () => {
    const { id } = await correctOriginal({ colour: "red" });

    expect(await reloadCharge(original)).toMatchObject({
      status: "cancelled",
      replacedByChargeId: id,
    });
  });

  it("opens no review", async () => {
    expect((await correctOriginal({ colour: "red" })).reviews).toEqual([]);
  });

  it("has a photo that is uploaded for the original", async () => {
    const correction = await correctOriginal({ colour: "red" });
    const upload = {
      id: original.photoIds[0],
      takenAt: original.issuedAt,
      content: await createJpeg(),
    };

    await storeChargePhoto({ ...server, db: operator.db }, original, upload);

    expect((await reloadCharge(correction)).photos).toMatchObject([{ id: upload.id }]);
  });

  it("suspends an original that was disputed meanwhile", async () => {
    await openDispute(operator.db, original.id);

    await correctOriginal({ colour: "red" });

    expect(await reloadCharge(original)).toMatchObject({ status: "disputed", isSuspended: true });
  });

  it("is refused from another user", async () => {
    expect((await postCharge({ replacesChargeId: original.id }, operator.supervisor)).status).toBe(
      403,
    );
  });
});

describe.each([
  ["plate", { plate: "OT11HER" }],
  ["kind", { kind: "warning", amountMinor: 0 }],
])("a correction of the %s", (_name, overrides) => {
  let correction: Charge;

  beforeEach(async () => {
    correction = await correctOriginal(overrides);
  });

  it("suspends the original with a review", async () => {
    expect(await reloadCharge(original)).toMatchObject({
      status: "issued",
      isSuspended: true,
      reviews: [{ reason: "correction" }],
    });
  });

  it("cancels the original once it is approved", async () => {
    await decideCorrection("cancelled");

    expect(await reloadCharge(original)).toMatchObject({ status: "cancelled", isSuspended: false });
  });

  it("is cancelled when the original is confirmed", async () => {
    await decideCorrection("confirmed");

    expect((await reloadCharge(correction)).status).toBe("cancelled");
    expect(isPayable(await reloadCharge(original))).toBe(true);
  });

  it("is absent from the original's portal page, which asks for no payment", async () => {
    const { data } = await createTestClient(server.url).http.get(
      getChargePath(operator.slug, original.id),
    );

    expect(data).toContain("This notice is on hold");
    expect(data).not.toMatch(new RegExp(`OT11HER|${correction.id}|£70|£42`));
  });
});
