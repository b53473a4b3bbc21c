import { hash, randomUUID } from "node:crypto";

import sharp from "sharp";

import {
  getPhotoEndpoint,
  MAX_PHOTO_BYTES,
  uploadPhotoEndpoint,
} from "@shared/schemas/chargePhotos";
import type { ChargeNotice } from "@shared/schemas/charges";
import { buildPath } from "@shared/schemas/endpoint";
import { createJpeg } from "@test/factories/images";
import { createTestOperator, type TestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

import { formatStampCaption } from "./variants";
import { storeChargePhoto } from "../charges/chargePhotos";
import { getCharge } from "../charges/queries";

const server = setUpTestServer();

let operator: TestOperator;
let charge: ChargeNotice;
beforeEach(async () => {
  operator = await createTestOperator(server);
  charge = await operator.insertCharge({ photoIds: [randomUUID(), randomUUID()] });
});

function uploadPhoto(content: Buffer, { id = charge.photoIds[0], user = operator.officer } = {}) {
  const body = new FormData();
  body.append("id", id);
  body.append("takenAt", charge.issuedAt);
  body.append("file", new Blob([new Uint8Array(content)], { type: "image/jpeg" }), "photo.jpg");
  return user.callEndpoint(uploadPhotoEndpoint, { params: { id: charge.id }, body });
}

function downloadPhoto(variant: string, user = operator.officer) {
  const path = buildPath(getPhotoEndpoint, { id: charge.id, photoId: charge.photoIds[0] });
  return user.http.get<Buffer>(path, { params: { variant }, responseType: "arraybuffer" });
}

describe("POST /charges/:id/photos", () => {
  it("returns 201 with the SHA-256 of the original", async () => {
    const content = await createJpeg();

    const response = await uploadPhoto(content);

    expect(response).toMatchObject({ status: 201, body: { sha256: hash("sha256", content) } });
  });

  it("returns 200 for a replay", async () => {
    const content = await createJpeg();
    const firstResponse = await uploadPhoto(content);

    expect(await uploadPhoto(content)).toMatchObject({ status: 200, body: firstResponse.body });
  });

  it("stores both of two photos that have identical bytes", async () => {
    const content = await createJpeg();

    await Promise.all(charge.photoIds.map((id) => uploadPhoto(content, { id })));

    const { photos } = await getCharge(operator.db, charge.id);
    expect(photos.map(({ id }) => id)).toEqual(charge.photoIds);
  });

  it("keeps the accepted original when different uploads of one id race", async () => {
    const contents = [await createJpeg(), await createJpeg({ background: "red" })];

    const responses = await Promise.all(contents.map((content) => uploadPhoto(content)));

    const statuses = responses.map(({ status }) => status);
    expect(statuses.toSorted()).toEqual([201, 409]);
    expect((await downloadPhoto("original")).data).toEqual(contents[statuses.indexOf(201)]);
  });

  it.each([
    ["an empty file", async () => Buffer.alloc(0)],
    ["an SVG image", async () => Buffer.from('<svg width="9" height="9"></svg>')],
    ["a truncated JPEG", async () => (await createJpeg()).subarray(0, -20)],
    ["an image with too many pixels", () => createJpeg({ width: 8000, height: 6400 })],
  ])("returns 400 for %s", async (_description, createContent) => {
    const response = await uploadPhoto(await createContent());

    expect(response.error?.fields).toEqual({ file: expect.any(String) });
  });

  it("returns 413 for a file over 10 MB", async () => {
    expect((await uploadPhoto(Buffer.alloc(MAX_PHOTO_BYTES + 1))).status).toBe(413);
  });

  it("returns 400 for an id that the charge did not declare", async () => {
    const response = await uploadPhoto(await createJpeg(), { id: randomUUID() });

    expect(response.error?.fields).toEqual({ id: expect.any(String) });
  });

  it("returns 403 for a user who did not issue the charge", async () => {
    const response = await uploadPhoto(await createJpeg(), { user: operator.supervisor });

    expect(response.status).toBe(403);
  });
});

describe("GET /charges/:id/photos/:photoId", () => {
  it("takes the original's media type from its content", async () => {
    await uploadPhoto(
      await sharp(await createJpeg())
        .png()
        .toBuffer(),
    );

    expect((await downloadPhoto("original")).headers["content-type"]).toBe("image/png");
  });

  it("reduces the thumbnail", async () => {
    await uploadPhoto(await createJpeg({ width: 1600, height: 1200 }));

    const { data } = await downloadPhoto("thumbnail");

    expect(await sharp(data).metadata()).toMatchObject({ width: 400, height: 300 });
  });

  it("draws the stamp below the photo", async () => {
    await uploadPhoto(await createJpeg({ width: 800, height: 600, background: "black" }));

    const { data } = await downloadPhoto("stamped");

    const [redChannel] = (await sharp(data).stats()).channels;
    expect(redChannel.max).toBeGreaterThan(200);
    expect(redChannel.maxY).toBeGreaterThan(600);
  });

  it("stamps a one-pixel greyscale photo", async () => {
    const pixel = sharp(await createJpeg({ width: 1, height: 1 }));
    await uploadPhoto(await pixel.toColourspace("b-w").png().toBuffer());

    expect((await downloadPhoto("stamped")).status).toBe(200);
  });

  it.each(["thumbnail", "stamped"])("omits EXIF from the %s copy", async (variant) => {
    const image = sharp(await createJpeg()).withExif({ IFD0: { Artist: "Priya Nair" } });
    await uploadPhoto(await image.toBuffer());

    const { data } = await downloadPhoto(variant);

    expect((await sharp(data).metadata()).exif).toBeUndefined();
  });

  it("returns 404 for a photo that has not been uploaded", async () => {
    expect((await downloadPhoto("original")).status).toBe(404);
  });

  it("returns 403 for an officer of another zone", async () => {
    await uploadPhoto(await createJpeg());
    const otherOfficer = await operator.createUser({ zoneIds: [operator.otherZone.id] });

    expect((await downloadPhoto("original", otherOfficer)).status).toBe(403);
  });
});

describe("storePhoto", () => {
  it("records no photo when the file cannot be written", async () => {
    const writePhoto = () => Promise.reject(new Error("ENOSPC"));
    const upload = {
      id: charge.photoIds[0],
      takenAt: charge.issuedAt,
      content: await createJpeg(),
    };

    const result = storeChargePhoto(
      { db: operator.db, photoStorage: { ...server.photoStorage, writePhoto } },
      charge,
      upload,
    );

    await expect(result).rejects.toThrow("ENOSPC");
    expect((await getCharge(operator.db, charge.id)).photos).toEqual([]);
  });
});

describe("formatStampCaption", () => {
  it("gives the local date, the local time and the reference", () => {
    const caption = formatStampCaption("2026-07-01T23:30:05Z", {
      timeZone: "Europe/London",
      reference: "000000000Z",
    });

    expect(caption).toBe("2 Jul 2026, 00:30:05 · 00000-0000Z");
  });
});
