import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

import type { KeyValueStorage, TokenStorage } from "@/services/storage";

const TOKEN_KEY = "sessionToken";

/** The default accessibility would hide the token from the location task on a locked iPhone. */
const TOKEN_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const deviceStorage: KeyValueStorage = {
  listKeys: () => AsyncStorage.getAllKeys(),
  readValues: async (keys) => {
    const valuesByKey = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => valuesByKey.get(key) ?? null);
  },
  writeEntries: async (entries) => {
    // multiSet throws for an empty array.
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  removeKeys: (keys) => AsyncStorage.multiRemove(keys),
};

/**
 * On iOS the token survives an uninstall. It is never used again, because a session also needs the
 * profile in AsyncStorage, which does not survive.
 */
export const deviceTokenStorage: TokenStorage = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, TOKEN_OPTIONS),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, TOKEN_OPTIONS),
  removeToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, TOKEN_OPTIONS),
};
