import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

import { deviceStorage, deviceTokenStorage } from "./storage";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe("deviceStorage", () => {
  it("reads values in the order of the keys, with null for an absent key", async () => {
    await deviceStorage.writeEntries([
      ["first", "1"],
      ["second", "2"],
    ]);

    expect(await deviceStorage.readValues(["second", "absent", "first"])).toEqual(["2", null, "1"]);
  });

  it("does not pass an empty write to AsyncStorage, which would throw", async () => {
    await deviceStorage.writeEntries([]);

    expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
  });

  it("rejects a write when the database is full", async () => {
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error("SQLITE_FULL"));

    await expect(deviceStorage.writeEntries([["key", "value"]])).rejects.toThrow("SQLITE_FULL");
  });
});

describe("deviceTokenStorage", () => {
  it("writes a token that stays readable while the phone is locked", async () => {
    await deviceTokenStorage.writeToken("secret");

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith("sessionToken", "secret", {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });

  it("rejects for a keychain error instead of reporting no token", async () => {
    jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error("Keychain is locked"));

    await expect(deviceTokenStorage.readToken()).rejects.toThrow("Keychain is locked");
  });
});
