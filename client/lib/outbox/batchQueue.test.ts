import { createUserStorage } from "@/lib/storage/userStorage";
import { buildFixes, getTimestampAt } from "@test/factories/activity";
import { FakeStorage } from "@test/fakes/FakeStorage";

import { createFixBuffer, MAX_BUFFERED_FIX_COUNT } from "@/lib/locations/fixBuffer";

const fixes = buildFixes(getTimestampAt("08:00"), getTimestampAt("09:00"));

function openBuffer(storage: FakeStorage) {
  return createFixBuffer({ storage: createUserStorage(storage, "user"), reportError: vi.fn() });
}

describe("createFixBuffer", () => {
  it("restores only the fixes that were not removed", async () => {
    const storage = new FakeStorage();
    const buffer = await openBuffer(storage);
    await buffer.addFixes(fixes);

    await buffer.removeFixes(fixes.slice(0, 20));

    expect((await openBuffer(storage)).getFixes()).toEqual(fixes.slice(20));
  });

  it("leaves no key in storage once it is empty", async () => {
    const storage = new FakeStorage();
    const buffer = await openBuffer(storage);
    await buffer.addFixes(fixes);

    await buffer.removeFixes(fixes);

    expect(await storage.listKeys()).toEqual([]);
  });

  it("drops the oldest fixes beyond its capacity", async () => {
    const storage = new FakeStorage();
    const weekOfFixes = buildFixes(getTimestampAt("08:00"), getTimestampAt("08:00", "2026-01-22"));

    await (await openBuffer(storage)).addFixes(weekOfFixes);

    expect((await openBuffer(storage)).getFixes()[0]).toEqual(
      weekOfFixes.at(-MAX_BUFFERED_FIX_COUNT),
    );
  });

  it("keeps fixes in memory when storage is full", async () => {
    const storage = new FakeStorage();
    storage.capacityBytes = 0;
    const buffer = await openBuffer(storage);

    await buffer.addFixes(fixes);

    expect(buffer.getFixes()).toEqual(fixes);
  });
});
