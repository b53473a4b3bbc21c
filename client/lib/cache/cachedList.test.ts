import { range } from "es-toolkit";

import { ApiError, NetworkError } from "@/lib/api/errors";
import { createUserStorage } from "@/lib/storage/userStorage";
import { FakeStorage } from "@test/fakes/FakeStorage";

import { createCachedList } from "./cachedList";

const COVERAGE = { zoneIds: ["zone"], syncedAt: "2027-01-07T11:30:00.000Z" };
const FIRST_ITEM = { id: "first", shardKey: "a" };
const SECOND_ITEM = { id: "second", shardKey: "a" };
const NETWORK_ERROR = new NetworkError("The request failed");

/** A second call with the same `deviceStorage` is a restart. */
async function openList(deviceStorage = new FakeStorage()) {
  const storage = createUserStorage(deviceStorage, "user");
  const fetchPage = vi.fn();
  const list = await createCachedList({ storage, reportError: vi.fn() }, await storage.listKeys(), {
    name: "items",
    fetchPage,
    getShardKey: (item) => item.shardKey,
    isExpired: (item) => item.isExpired,
  });

  /** Each of `responses` is an error, the fields of a page, or a function that returns them. */
  async function refreshWith(...responses): Promise<void> {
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
          ...fields,
        };
      });
    }
    await Promise.allSettled([list.refreshList(() => COVERAGE)]);
  }

  return { ...list, deviceStorage, fetchPage, refreshWith };
}

async function openDownloadedList() {
  const list = await openList();
  await list.refreshWith({ items: [FIRST_ITEM], isReset: true, cursor: "downloaded" });
  return list;
}

describe("a first download", () => {
  it("is available after a restart", async () => {
    const { deviceStorage } = await openDownloadedList();

    const list = await openList(deviceStorage);

    expect(await list.readShard("a")).toEqual([FIRST_ITEM]);
    expect(list.getCoverage()).toEqual(COVERAGE);
  });

  it("has no coverage when it is interrupted", async () => {
    const list = await openList();

    await list.refreshWith({ items: [FIRST_ITEM], isReset: true, hasMore: true }, NETWORK_ERROR);

    expect(list.getCoverage()).toBeNull();
  });

  it("resumes after the last page that arrived", async () => {
    const { deviceStorage, refreshWith } = await openList();
    await refreshWith(
      { items: [FIRST_ITEM], isReset: true, hasMore: true, cursor: "2" },
      NETWORK_ERROR,
    );
    const list = await openList(deviceStorage);

    await list.refreshWith({ items: [SECOND_ITEM] });

    expect(list.fetchPage.mock.calls).toEqual([["2"]]);
    expect(await list.readShard("a")).toEqual([FIRST_ITEM, SECOND_ITEM]);
  });

  it("writes a shard once for many pages", async () => {
    const { deviceStorage, refreshWith } = await openList();
    const writeEntries = vi.spyOn(deviceStorage, "writeEntries");
    const pages = range(20).map((index) => ({
      items: [{ id: String(index), shardKey: "a" }],
      hasMore: true,
    }));

    await refreshWith({ isReset: true, hasMore: true }, ...pages, {});

    const writtenKeys = writeEntries.mock.calls.flat(2).map(([key]) => key);
    expect(writtenKeys.filter((key) => key.includes("items:a"))).toHaveLength(1);
  });
});

describe("a refresh", () => {
  it("removes a deleted record", async () => {
    const list = await openDownloadedList();

    await list.refreshWith({ deletedIds: [FIRST_ITEM.id] });

    expect(await list.readShard("a")).toEqual([]);
  });

  it("moves a record to its new shard", async () => {
    const list = await openDownloadedList();
    const movedItem = { ...FIRST_ITEM, shardKey: "b" };

    await list.refreshWith({ items: [movedItem] });

    expect([await list.readShard("a"), await list.readShard("b")]).toEqual([[], [movedItem]]);
  });

  it("replaces a shard that is in memory", async () => {
    const list = await openDownloadedList();
    await list.readShard("a");

    await list.refreshWith({ items: [SECOND_ITEM] });

    expect(await list.readShard("a")).toEqual([FIRST_ITEM, SECOND_ITEM]);
  });

  it("drops an expired record", async () => {
    const list = await openDownloadedList();

    await list.refreshWith({ items: [{ ...SECOND_ITEM, isExpired: true }] });

    expect(await list.readShard("a")).toEqual([FIRST_ITEM]);
  });

  it("keeps its cursor when the changes cannot be stored", async () => {
    const list = await openDownloadedList();
    list.deviceStorage.capacityBytes = list.deviceStorage.getUsedBytes();
    await list.refreshWith({ items: [SECOND_ITEM] });

    await list.refreshWith({});

    expect(list.fetchPage).toHaveBeenLastCalledWith("downloaded");
  });

  it.each([1, 2, 3])("removes a record whose write stopped after %i keys", async (keyCount) => {
    const { deviceStorage, refreshWith } = await openDownloadedList();
    deviceStorage.remainingWriteCount = keyCount;
    await refreshWith({ items: [SECOND_ITEM] });
    deviceStorage.remainingWriteCount = Infinity;
    const list = await openList(deviceStorage);

    await list.refreshWith({ deletedIds: [SECOND_ITEM.id] });

    expect(await list.readShard("a")).toEqual([FIRST_ITEM]);
  });

  it("downloads again when the server refuses the cursor", async () => {
    const list = await openDownloadedList();
    const error = new ApiError(400, {
      code: "invalid_input",
      message: "",
      fields: { cursor: "Invalid" },
    });

    await list.refreshWith(error, { items: [SECOND_ITEM], isReset: true });

    expect(await list.readShard("a")).toEqual([SECOND_ITEM]);
  });

  it("does not complete a list that was cleared during the request", async () => {
    const list = await openDownloadedList();

    await list.refreshWith(() => list.clearList().then(() => ({ items: [SECOND_ITEM] })));

    expect(list.getCoverage()).toBeNull();
  });
});

describe("a reset", () => {
  const firstPage = { items: [SECOND_ITEM], isReset: true, hasMore: true };

  it("keeps the older records usable while it is interrupted", async () => {
    const list = await openDownloadedList();

    await list.refreshWith(firstPage, NETWORK_ERROR);

    expect(await list.readShard("a")).toContainEqual(FIRST_ITEM);
    expect(list.getCoverage()).toEqual(COVERAGE);
  });

  it("removes the older records when it ends", async () => {
    const list = await openDownloadedList();
    await list.refreshWith(firstPage, NETWORK_ERROR);

    await list.refreshWith({});

    expect(await list.readShard("a")).toEqual([SECOND_ITEM]);
  });
});

describe("damaged storage", () => {
  it("discards shards that have no state", async () => {
    const { deviceStorage } = await openDownloadedList();
    deviceStorage.values.delete("user:user:cache:items:state#0");

    const list = await openList(deviceStorage);

    expect(await list.readShard("a")).toEqual([]);
  });

  it("makes the list incomplete when a shard is unreadable", async () => {
    const list = await openDownloadedList();
    list.deviceStorage.values.set("user:user:cache:items:items:a#0", "{");

    await list.readShard("a");

    expect(list.getCoverage()).toBeNull();
  });

  it("makes the list incomplete when a shard's key has lost its value, as on iOS", async () => {
    const list = await openDownloadedList();
    list.deviceStorage.values.delete("user:user:cache:items:items:a#0");

    await list.readShard("a");

    expect(list.getCoverage()).toBeNull();
  });
});

it("removes a list's state and shards in one storage operation", async () => {
  const list = await openDownloadedList();
  const storedKeys = await list.deviceStorage.listKeys();
  const removalSpy = vi.spyOn(list.deviceStorage, "removeKeys");

  await list.clearList();

  expect(removalSpy).toHaveBeenNthCalledWith(1, expect.arrayContaining(storedKeys));
});
