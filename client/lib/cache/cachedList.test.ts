import { range } from "es-toolkit";

import { ApiError, NetworkError } from "@/lib/api/errors";
import { createUserStorage } from "@/lib/storage/userStorage";
import { systemClock } from "@/services/systemClock";
import { FakeStorage } from "@test/fakes/FakeStorage";

import { createCachedList, MAX_OVERLAY_ENTRY_COUNT } from "./cachedList";

const FIRST_ITEM = { id: "first", shardKey: "a" };
const SECOND_ITEM = { id: "second", shardKey: "a" };
const NETWORK_ERROR = new NetworkError("The request failed");

/** A second call with the same `deviceStorage` is a restart. */
async function openList(deviceStorage = new FakeStorage(), overrides = {}) {
  const storage = createUserStorage(deviceStorage, "user");
  const fetchPage = vi.fn();
  const dependencies = {
    storage,
    clock: systemClock,
    services: { deviceClock: systemClock },
    reportError: vi.fn(),
  };
  const list = await createCachedList(dependencies, await storage.listKeys(), {
    name: "items",
    fetchPage,
    getShardKey: (item) => item.shardKey,
    isExpired: (item) => item.isExpired,
    recordFormat: "id,shardKey",
    addedFields: {},
    ...overrides,
  });

  /** Each of `responses` is an error, the fields of a page, or a function that returns them. */
  async function pullWith(...responses): Promise<void> {
    for (const response of responses) {
      fetchPage.mockImplementationOnce(async () => {
        if (response instanceof Error) throw response;
        const fields = typeof response === "function" ? await response() : response;
        return {
          items: [],
          deletedIds: [],
          cursor: "end",
          hasMore: false,
          isReset: false,
          scopeZoneIds: ["zone"],
          ...fields,
        };
      });
    }
    await Promise.allSettled([list.pullList()]);
  }

  return { ...list, deviceStorage, fetchPage, pullWith };
}

async function openDownloadedList() {
  const list = await openList();
  await list.pullWith({ items: [FIRST_ITEM], isReset: true, cursor: "downloaded" });
  return list;
}

describe("a first download", () => {
  it("is available after a restart", async () => {
    const { deviceStorage } = await openDownloadedList();

    const list = await openList(deviceStorage);

    expect(await list.readItems("a")).toEqual([FIRST_ITEM]);
    expect(list.getCompleteness()).toMatchObject({ zoneIds: ["zone"] });
  });

  it("is incomplete when it is interrupted", async () => {
    const list = await openList();

    await list.pullWith({ items: [FIRST_ITEM], isReset: true, hasMore: true }, NETWORK_ERROR);

    expect(list.getCompleteness()).toBeNull();
  });

  it("resumes after the last page that arrived, and then pulls the later changes", async () => {
    const { deviceStorage, pullWith } = await openList();
    await pullWith(
      { items: [FIRST_ITEM], isReset: true, hasMore: true, cursor: "2" },
      NETWORK_ERROR,
    );
    const list = await openList(deviceStorage);

    await list.pullWith({ items: [SECOND_ITEM] }, {});

    expect(list.fetchPage.mock.calls).toEqual([["2"], ["end"]]);
    expect(await list.readItems("a")).toEqual([FIRST_ITEM, SECOND_ITEM]);
  });

  it("writes a shard once for many pages", async () => {
    const { deviceStorage, pullWith } = await openList();
    const writeEntries = vi.spyOn(deviceStorage, "writeEntries");
    const pages = range(20).map((index) => ({
      items: [{ id: String(index), shardKey: "a" }],
      hasMore: true,
    }));

    await pullWith({ isReset: true, hasMore: true }, ...pages, {});

    const writtenKeys = writeEntries.mock.calls.flat(2).map(([key]) => key);
    expect(writtenKeys.filter((key) => key.includes("items:a"))).toHaveLength(1);
  });
});

describe("a pull", () => {
  it("removes a deleted record", async () => {
    const list = await openDownloadedList();

    await list.pullWith({ deletedIds: [FIRST_ITEM.id] });

    expect(await list.readItems("a")).toEqual([]);
  });

  it("moves a record to its new shard", async () => {
    const list = await openDownloadedList();
    const movedItem = { ...FIRST_ITEM, shardKey: "b" };

    await list.pullWith({ items: [movedItem] });

    expect([await list.readItems("a"), await list.readItems("b")]).toEqual([[], [movedItem]]);
  });

  it("replaces a shard that is in memory", async () => {
    const list = await openDownloadedList();
    await list.readItems("a");

    await list.pullWith({ items: [SECOND_ITEM] });

    expect(await list.readItems("a")).toEqual([FIRST_ITEM, SECOND_ITEM]);
  });

  it("drops an expired record", async () => {
    const list = await openDownloadedList();

    await list.pullWith({ items: [{ ...SECOND_ITEM, isExpired: true }] });

    expect(await list.readItems("a")).toEqual([FIRST_ITEM]);
  });

  it("keeps its cursor when the changes cannot be stored", async () => {
    const list = await openDownloadedList();
    list.deviceStorage.capacityBytes = list.deviceStorage.getUsedBytes();
    await list.pullWith({ items: [SECOND_ITEM] });

    await list.pullWith({});

    expect(list.fetchPage).toHaveBeenLastCalledWith("downloaded");
  });

  it.each([1, 2, 3])("removes a record whose write stopped after %i keys", async (keyCount) => {
    const { deviceStorage, pullWith } = await openDownloadedList();
    deviceStorage.remainingWriteCount = keyCount;
    await pullWith({ items: [SECOND_ITEM] });
    deviceStorage.remainingWriteCount = Infinity;
    const list = await openList(deviceStorage);

    await list.pullWith({ deletedIds: [SECOND_ITEM.id] });

    expect(await list.readItems("a")).toEqual([FIRST_ITEM]);
  });

  it("downloads again when the server refuses the cursor", async () => {
    const list = await openDownloadedList();
    const error = new ApiError(400, {
      code: "invalid_input",
      message: "",
      fields: { cursor: "Invalid" },
    });

    await list.pullWith(error, { items: [SECOND_ITEM], isReset: true });

    expect(await list.readItems("a")).toEqual([SECOND_ITEM]);
  });

  it("does not complete a list that was cleared during the request", async () => {
    const list = await openDownloadedList();

    await list.pullWith(() => list.clearList().then(() => ({ items: [SECOND_ITEM] })));

    expect(list.getCompleteness()).toBeNull();
  });
});

describe("a reset", () => {
  const firstPage = { items: [SECOND_ITEM], isReset: true, hasMore: true };

  it("keeps the older records usable while it is interrupted", async () => {
    const list = await openDownloadedList();

    await list.pullWith(firstPage, NETWORK_ERROR);

    expect(await list.readItems("a")).toContainEqual(FIRST_ITEM);
    expect(list.getCompleteness()).toMatchObject({ zoneIds: ["zone"] });
  });

  it("removes the older records when it ends", async () => {
    const list = await openDownloadedList();
    await list.pullWith(firstPage, NETWORK_ERROR);

    await list.pullWith({});

    expect(await list.readItems("a")).toEqual([SECOND_ITEM]);
  });
});

describe("a new record format", () => {
  async function openUpgradedList() {
    const { deviceStorage } = await openDownloadedList();
    return openList(deviceStorage, {
      recordFormat: "id,note,shardKey",
      addedFields: { note: null },
    });
  }

  it("keeps the older records usable, with the added fields", async () => {
    const list = await openUpgradedList();

    expect(await list.readItems("a")).toEqual([{ ...FIRST_ITEM, note: null }]);
    expect(list.getCompleteness()).not.toBeNull();
  });

  it("downloads the whole list once", async () => {
    const list = await openUpgradedList();
    expect(list.needsPull()).toBe(true);

    await list.pullWith({ isReset: true });

    expect(list.fetchPage.mock.calls).toEqual([[undefined]]);
    expect(list.needsPull()).toBe(false);
  });
});

describe("a pushed change", () => {
  function pushChanges(list, changes) {
    list.storeChanges({
      items: [],
      deletedIds: [],
      currentAtMs: systemClock.getMonotonicMs(),
      ...changes,
    });
  }

  it("is available after a restart", async () => {
    const list = await openDownloadedList();
    pushChanges(list, { items: [SECOND_ITEM], deletedIds: [FIRST_ITEM.id] });
    await list.persistChanges();

    expect(await (await openList(list.deviceStorage)).readItems("a")).toEqual([SECOND_ITEM]);
  });

  it("moves a record to its new shard", async () => {
    const list = await openDownloadedList();
    const movedItem = { ...FIRST_ITEM, shardKey: "b" };

    pushChanges(list, { items: [movedItem] });

    expect([await list.readItems("a"), await list.readItems("b")]).toEqual([[], [movedItem]]);
  });

  it.each([
    ["pulled", (list, item) => list.pullWith({ items: [item] })],
    ["pushed", (list, item) => pushChanges(list, { items: [item] })],
  ])("does not replace a newer version that was %s", async (_description, storeItem) => {
    const list = await openDownloadedList();
    await storeItem(list, { ...FIRST_ITEM, version: 3 });

    pushChanges(list, { items: [{ ...FIRST_ITEM, version: 2 }] });

    expect(await list.readItems("a")).toMatchObject([{ version: 3 }]);
  });

  it("is not undone by a page that was requested before it", async () => {
    const list = await openDownloadedList();

    await list.pullWith(() => {
      pushChanges(list, { deletedIds: [SECOND_ITEM.id] });
      return { items: [SECOND_ITEM] };
    });

    expect(await list.readItems("a")).toEqual([FIRST_ITEM]);
  });

  it("is not undone by a live result that was requested before it", async () => {
    const list = await openDownloadedList();
    pushChanges(list, { deletedIds: [FIRST_ITEM.id] });

    pushChanges(list, { items: [FIRST_ITEM], currentAtMs: 0 });

    expect(await list.readItems("a")).toEqual([]);
  });

  it("is removed by a later download that lacks it, as after a database restore", async () => {
    const list = await openDownloadedList();
    pushChanges(list, { items: [SECOND_ITEM] });

    await list.pullWith({ items: [FIRST_ITEM], isReset: true });

    expect(await list.readItems("a")).toEqual([FIRST_ITEM]);
  });

  it("needs a pull once the overlay is full", async () => {
    const list = await openDownloadedList();

    pushChanges(list, { deletedIds: range(MAX_OVERLAY_ENTRY_COUNT + 1).map(String) });

    expect(list.needsPull()).toBe(true);
  });
});

describe("damaged storage", () => {
  it("discards shards that have no state", async () => {
    const { deviceStorage } = await openDownloadedList();
    deviceStorage.values.delete("user:user:cache:items:state#0");

    const list = await openList(deviceStorage);

    expect(await list.readItems("a")).toEqual([]);
  });

  it("makes the list incomplete when a shard is unreadable", async () => {
    const list = await openDownloadedList();
    list.deviceStorage.values.set("user:user:cache:items:items:a#0", "{");

    await list.readItems("a");

    expect(list.getCompleteness()).toBeNull();
  });

  it("makes the list incomplete when a shard's key has lost its value, as on iOS", async () => {
    const list = await openDownloadedList();
    list.deviceStorage.values.delete("user:user:cache:items:items:a#0");

    await list.readItems("a");

    expect(list.getCompleteness()).toBeNull();
  });
});

it("removes a list's state and shards in one storage operation", async () => {
  const list = await openDownloadedList();
  const storedKeys = await list.deviceStorage.listKeys();
  const removalSpy = vi.spyOn(list.deviceStorage, "removeKeys");

  await list.clearList();

  expect(removalSpy).toHaveBeenNthCalledWith(1, expect.arrayContaining(storedKeys));
});
