import { randomUUID } from "node:crypto";

import { range } from "es-toolkit";
import sharp from "sharp";

import { formatReference, getChargeReference } from "@shared/rules/chargeReference";
import type { ChargeNotice } from "@shared/schemas/charges";
import { MAX_STATEMENT_LENGTH } from "@shared/schemas/portal";
import { createJpeg } from "@test/factories/images";
import { createTestOperator, type TestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";
import { createTestClient, type TestClient } from "@test/support/testClient";

import { DISPUTE_LIMIT, LOOKUP_LIMIT } from "./rateLimits";
import { charges, disputes, disputeStatements, operators } from "../db/schema";
import { storeChargePhoto } from "../features/charges/chargePhotos";
import { getCharge } from "../features/charges/queries";
import { getChargePath, getPortalPath } from "../features/operators/portalPaths";
import { RateLimitError } from "../http/HttpError";

const server = setUpTestServer();

const PAYMENT_URL = "https://pay.example/parking";

let operator: TestOperator;
let charge: ChargeNotice;
let chargePath: string;
let http: TestClient["http"];
beforeEach(async () => {
  operator = await createTestOperator(server, { paymentUrl: PAYMENT_URL });
  charge = await operator.insertCharge();
  chargePath = getChargePath(operator.slug, charge.id);
  http = createTestClient(server.url).http;
});

function postLookupForm(overrides = {}) {
  const fields = { reference: getChargeReference(charge.id), plate: charge.plate, ...overrides };
  return http.post<string>(getPortalPath(operator.slug), new URLSearchParams(fields));
}

function postDisputeForm(overrides = {}) {
  const fields = { statement: "I had paid.", email: "", ...overrides };
  return http.post<string>(`${chargePath}/dispute`, new URLSearchParams(fields));
}

function listStatements() {
  return operator.db.select({ disputeId: disputeStatements.disputeId }, disputeStatements);
}

function matchPage(status: number, text: string) {
  return { status, data: expect.stringContaining(text) };
}

describe("address", () => {
  it("accepts the slug in upper case", async () => {
    expect((await http.get(getPortalPath(operator.slug.toUpperCase()))).status).toBe(200);
  });

  it("returns 404 for the operator's id in place of its slug", async () => {
    expect((await http.get(getPortalPath(operator.id))).status).toBe(404);
  });
});

describe("lookup form", () => {
  it("opens the charge for a reference and a plate as typed", async () => {
    const reference = formatReference(getChargeReference(charge.id)).toLowerCase();

    const response = await postLookupForm({ reference, plate: "kl68 xrt" });

    expect(response).toMatchObject(matchPage(200, "Blue Volkswagen Golf"));
  });

  it("accepts a plate with confusable characters", async () => {
    const response = await postLookupForm({ plate: "КI6B XRT" });

    expect(response).toMatchObject(matchPage(200, "Blue Volkswagen Golf"));
  });

  it("finds nothing for the right reference with part of the plate", async () => {
    expect(await postLookupForm({ plate: "KL68" })).toMatchObject({ status: 404 });
  });

  it("finds nothing for the right reference with another plate", async () => {
    const response = await postLookupForm({ plate: "AB12CDE" });

    expect(response).toMatchObject(matchPage(404, "We can’t find that charge yet"));
  });

  it("returns the form with errors for a request without a body", async () => {
    const response = await http.post(getPortalPath(operator.slug));

    expect(response).toMatchObject(matchPage(400, "Enter 2 to 10 letters or digits"));
  });

  it("refuses even a correct lookup after too many attempts", async () => {
    const attemptIndexes = range(LOOKUP_LIMIT.maxRequestCount);
    await Promise.all(attemptIndexes.map((index) => postLookupForm({ plate: `AB${index}` })));

    expect(await postLookupForm()).toMatchObject(matchPage(429, "Too many attempts"));
  });

  it("keeps the typed plate when it refuses too many attempts", async () => {
    await Promise.all(range(LOOKUP_LIMIT.maxRequestCount).map(() => postLookupForm()));

    expect(await postLookupForm()).toMatchObject(matchPage(429, `value="${charge.plate}"`));
  });
});

describe("charge page", () => {
  it("links to the operator's payment URL", async () => {
    expect(await http.get(chargePath)).toMatchObject(matchPage(200, `href="${PAYMENT_URL}"`));
  });

  it("asks the motorist to make contact when there is no payment URL", async () => {
    await operator.db.update(operators, { paymentUrl: null }, undefined);

    expect(await http.get(chargePath)).toMatchObject(matchPage(200, "Contact us to pay"));
  });

  it.each([
    ["disputed", "We’re looking at your dispute"],
    ["upheld", "Your dispute was not accepted"],
    ["cancelled", "You have nothing to pay"],
  ] as const)("explains the status %s", async (status, expectedText) => {
    await operator.db.update(charges, { status }, undefined);

    expect(await http.get(chargePath)).toMatchObject(matchPage(200, expectedText));
  });

  it("offers no payment for a cancelled charge", async () => {
    await operator.db.update(charges, { status: "cancelled" }, undefined);

    expect((await http.get(chargePath)).data).not.toContain(PAYMENT_URL);
  });

  it("shows no staff identity, note, override reason, statement or email address", async () => {
    const { db, officer, supervisor } = operator;
    await postDisputeForm({ statement: "secret statement", email: "secret@motorist.test" });
    const decision = { decidedBy: supervisor.id, decidedAt: charge.issuedAt, note: "secret note" };
    await db.update(disputes, { status: "upheld", ...decision }, undefined);
    const officerText = { notes: "secret note", overrideReason: "secret reason" };
    await db.update(charges, { status: "upheld", ...officerText }, undefined);

    const { data } = await http.get<string>(chargePath);

    const privateValues = ["secret", officer.name, officer.id, supervisor.name, supervisor.id];
    expect(privateValues.filter((value) => data.includes(value))).toEqual([]);
  });

  it("explains that an unknown charge may not have synced", async () => {
    const response = await http.get(getChargePath(operator.slug, randomUUID()));

    expect(response).toMatchObject(matchPage(404, "This charge isn’t here yet"));
  });

  it("returns 404 under another operator's address", async () => {
    const otherOperator = await createTestOperator(server);

    expect((await http.get(getChargePath(otherOperator.slug, charge.id))).status).toBe(404);
  });

  it("forbids indexing", async () => {
    expect((await http.get(chargePath)).headers["x-robots-tag"]).toContain("noindex");
  });

  it("serves the stamped copy of a photo whichever variant is requested", async () => {
    const content = await createJpeg({ width: 800, height: 600 });
    const upload = { id: charge.photoIds[0], takenAt: charge.issuedAt, content };
    await storeChargePhoto({ db: operator.db, photoStorage: server.photoStorage }, charge, upload);

    const { data } = await http.get(`${chargePath}/photos/${upload.id}?variant=original`, {
      responseType: "arraybuffer",
    });

    expect((await sharp(data).metadata()).height).toBeGreaterThan(600);
  });
});

describe("dispute form", () => {
  it("warns that a dispute does not extend a current discount", async () => {
    const response = await http.get(`${chargePath}/dispute`);

    expect(response).toMatchObject(matchPage(200, "doesn’t extend the discount"));
  });

  it("marks the charge as disputed", async () => {
    await postDisputeForm();

    expect((await getCharge(operator.db, charge.id)).status).toBe("disputed");
  });

  it("stores one statement for a double submit", async () => {
    const responses = await Promise.all([postDisputeForm(), postDisputeForm()]);

    const confirmation = matchPage(200, "We have your dispute");
    expect(responses).toMatchObject([confirmation, confirmation]);
    expect(await listStatements()).toHaveLength(1);
  });

  it("adds a further statement to the open dispute", async () => {
    await postDisputeForm();
    const [{ disputeId }] = await listStatements();

    await postDisputeForm({ statement: "The receipt number is 4471." });

    expect(await listStatements()).toEqual([{ disputeId }, { disputeId }]);
  });

  it("accepts the longest statement in multi-byte characters", async () => {
    const response = await postDisputeForm({ statement: "駐".repeat(MAX_STATEMENT_LENGTH) });

    expect(response.status).toBe(200);
  });

  it("requires a statement", async () => {
    const response = await postDisputeForm({ statement: " \r\n " });

    expect(response).toMatchObject(matchPage(400, "Tell us why the charge is wrong"));
  });

  it("keeps the typed statement, escaped, when the email address is invalid", async () => {
    const response = await postDisputeForm({ statement: "I <b>paid</b>", email: "driver" });

    expect(response).toMatchObject(matchPage(400, "I &lt;b&gt;paid&lt;/b&gt;</textarea>"));
  });

  it("keeps the typed statement when it refuses too many submissions", async () => {
    await Promise.all(range(DISPUTE_LIMIT.maxRequestCount).map(() => postDisputeForm()));

    const response = await postDisputeForm({ statement: "One more thing" });

    expect(response).toMatchObject(matchPage(429, "One more thing</textarea>"));
  });

  it.each(["cancelled", "upheld"] as const)("refuses a charge that is %s", async (status) => {
    await operator.db.update(charges, { status }, undefined);

    expect(await postDisputeForm()).toMatchObject(matchPage(409, "This charge has been decided"));
    expect(await listStatements()).toEqual([]);
  });
});

describe("error pages", () => {
  it.each([
    ["no operator", "/portal"],
    ["an unknown slug", "/portal/no-such-operator"],
    ["a slug with a NUL byte", "/portal/harbour%00side"],
  ])("returns an HTML 404 for %s", async (_description, path) => {
    expect(await http.get(path)).toMatchObject(matchPage(404, "<h1>Page not found</h1>"));
  });

  it("offers to load the page again when the page limit refuses it", async () => {
    vi.spyOn(server.rateLimiter, "countRequest").mockRejectedValueOnce(new RateLimitError(60));

    expect(await http.get(chargePath)).toMatchObject(
      matchPage(429, `href="${chargePath}">Try again`),
    );
  });

  it("links to the operator's lookup form for a truncated charge id", async () => {
    const response = await http.get(chargePath.slice(0, -4));

    expect(response).toMatchObject(matchPage(404, `href="${getPortalPath(operator.slug)}"`));
  });
});

describe("assets", () => {
  it("serves every asset that a page refers to", async () => {
    const { data } = await http.get<string>(chargePath);
    const assetPaths = data.match(/\/portal\/assets\/[^"#]+/g) ?? [];

    const responses = await Promise.all(assetPaths.map((path) => http.get(path)));

    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200]));
  });
});
