import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { PersistQueryClientOptions } from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";
import { Image } from "expo-image";

import type { Me } from "@/api/generated/model";
import { serializeCache } from "@/api/serializeCache";

const STORAGE_KEY = "queryCache";
const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;

interface CachePersistence {
  options: Omit<PersistQueryClientOptions, "queryClient">;
  /** Allow writes until the returned function is called. */
  enableWrites: () => () => void;
}

/**
 * Create the persistence of the cache of `user`. Nothing is persisted while signed out, or for a
 * moderator, whose queries hold other people's personal data.
 */
export function createCachePersistence(user: Me | null): CachePersistence {
  // Writes are throttled, so one can arrive after the account has signed out.
  let isWritable = false;
  const storage = {
    getItem: (key: string) => AsyncStorage.getItem(key),
    removeItem: (key: string) => AsyncStorage.removeItem(key),
    setItem: (key: string, value: string) => isWritable && AsyncStorage.setItem(key, value),
  };
  return {
    options: {
      persister: createAsyncStoragePersister({
        storage: user && user.role !== "moderator" ? storage : null,
        key: STORAGE_KEY,
        serialize: serializeCache,
      }),
      maxAge: MAX_AGE_MS,
      buster: `${Constants.expoConfig?.version}:${user?.id}`,
      dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
    },
    enableWrites() {
      isWritable = true;
      return () => {
        isWritable = false;
      };
    },
  };
}

export async function clearPersistedQueries(): Promise<void> {
  await AsyncStorage.removeItem(STORAGE_KEY);
}

export async function clearPersistedData(): Promise<void> {
  await Promise.all([clearPersistedQueries(), Image.clearDiskCache(), Image.clearMemoryCache()]);
}
