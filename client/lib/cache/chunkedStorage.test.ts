import { createUserStorage } from "@/lib/storage/userStorage";
import { FakeStorage } from "@test/fakes/FakeStorage";

import { createChunkedStorage } from "./chunkedStorage";

const LONG_TEXT = "€".repeat(1_000_000);

async function openStorage(deviceStorage: FakeStorage) {
  const storage = createUserStorage(deviceStorage, "user");
  return createChunkedStorage(storage, "cache:", await storage.listKeys());
}

async function storeText(text: string, deviceStorage = new FakeStorage()): Promise<FakeStorage> {
  await (await openStorage(deviceStorage)).writeText("zones", text);
  return deviceStorage;
}

describe("chunked storage", () => {
  it("stores no value over 1 MB", async () => {
    const { values } = await storeText(LONG_TEXT);

    const byteCounts = Array.from(values.values(), (value) => Buffer.byteLength(value));
    expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
  });

  it("reads a long text after a restart", async () => {
    const storage = await openStorage(await storeText(LONG_TEXT));

    expect(await storage.readText("zones")).toHaveLength(LONG_TEXT.length);
  });

  it("does not split a surrogate pair", async () => {
    const { values } = await storeText(`x${"🚗".repeat(200_000)}`);

    expect(Array.from(values.values(), (value) => value.isWellFormed())).toEqual([true, true]);
  });

  it("does not join new chunks to old ones after an interrupted write", async () => {
    const deviceStorage = await storeText(LONG_TEXT);
    deviceStorage.remainingWriteCount = 2;
    await Promise.allSettled([storeText(LONG_TEXT.replaceAll("€", "£"), deviceStorage)]);

    const storage = await openStorage(deviceStorage);

    expect(await storage.readText("zones")).toBeNull();
  });

  it("removes the surplus chunks of a text that became shorter", async () => {
    const { values } = await storeText("short", await storeText(LONG_TEXT));

    expect([...values.values()]).toEqual(["short"]);
  });
});
