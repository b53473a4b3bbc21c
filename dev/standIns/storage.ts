import AsyncStorage from "@react-native-async-storage/async-storage";

import type { KeyValueStorage, TokenStorage } from "@/services/storage";

const TOKEN_KEY = "standIn:token";

export const storage: KeyValueStorage = {
  listKeys: () => AsyncStorage.getAllKeys(),
  readValues: (keys) => Promise.all(keys.map((key) => AsyncStorage.getItem(key))),
  writeEntries: (entries) => AsyncStorage.multiSet(entries),
  removeKeys: (keys) => AsyncStorage.multiRemove(keys),
};

export const tokenStorage: TokenStorage = {
  readToken: () => AsyncStorage.getItem(TOKEN_KEY),
  writeToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
  removeToken: () => AsyncStorage.removeItem(TOKEN_KEY),
};
