import AsyncStorage from "@react-native-async-storage/async-storage";

import type { KeyValueStorage } from "../adapters/storage";

export const storage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  async setItems(items) {
    const entries = Object.entries(items);
    // The library rejects an empty batch.
    if (entries.length > 0) {
      await AsyncStorage.multiSet(entries);
    }
  },
};
