import { FakeClock } from "@test/fakes/FakeClock";

import {
  createTapGuard,
  findMovedRowIds,
  isGroupGuarded,
  TAP_GUARD_MS,
  type TapGuard,
} from "./tapGuard";

const POINT = { pageX: 200, pageY: 700 };

let deviceClock: FakeClock;
let guard: TapGuard;
beforeEach(() => {
  deviceClock = new FakeClock();
  guard = createTapGuard(deviceClock);
});

describe("a second press", () => {
  beforeEach(() => void guard.acceptPress(POINT));

  it("is ignored beside the first", () => {
    expect(guard.acceptPress({ pageX: 210, pageY: 690 })).toBe(false);
  });

  it("is accepted at once on a neighbouring control", () => {
    expect(guard.acceptPress({ ...POINT, pageX: 248 })).toBe(true);
  });

  it("is accepted at the same point after TAP_GUARD_MS, despite an ignored press", () => {
    deviceClock.advanceTime(TAP_GUARD_MS / 4);
    guard.acceptPress(POINT);
    deviceClock.advanceTime((TAP_GUARD_MS * 3) / 4);

    expect(guard.acceptPress(POINT)).toBe(true);
  });
});

it("guards each group for its own interval", () => {
  guard.guardGroups(["first"]);
  deviceClock.advanceTime((TAP_GUARD_MS * 3) / 4);
  guard.guardGroups(["second"]);

  deviceClock.advanceTime(TAP_GUARD_MS / 4);

  expect(["first", "second"].filter((id) => isGroupGuarded(guard.getState(), id))).toEqual([
    "second",
  ]);
});

it.each([
  ["a row is appended", "abc", "abcd", ""],
  ["a row is inserted", "abc", "axbc", "xbc"],
  ["a row is removed", "abc", "ac", "c"],
  ["a row is replaced", "abc", "xbc", "xbc"],
  ["two rows swap", "abc", "bac", "ba"],
  ["an empty list is filled", "", "ab", ""],
])("findMovedRowIds finds the moved rows when %s", (_change, previousIds, ids, expectedIds) => {
  expect(findMovedRowIds([...previousIds], [...ids])).toEqual([...expectedIds]);
});
