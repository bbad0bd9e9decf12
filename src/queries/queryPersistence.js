import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { isFuture } from 'date-fns';
import { isMissingError } from '../services/ApiError';
import { useSessionStore } from '../store/sessionStore';

// Android's AsyncStorage cannot read a value over 2 MB; a UTF-16 unit takes at most 3 bytes.
export const MAX_CACHE_LENGTH = 650_000;
const MAX_STORED_PAGE_COUNT = 4;
// Change this when a response loses or changes a field, so that stored responses are discarded.
const CACHE_FORMAT_VERSION = '1';

const getStorageKey = (userId) => `queries.${userId}`;

/** Returns the query with its last data as a stale success, and at most MAX_STORED_PAGE_COUNT pages. */
function trimQuery(query) {
  const { data } = query.state;
  const storedData = data?.pageParams
    ? {
        pages: data.pages.slice(0, MAX_STORED_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_STORED_PAGE_COUNT),
      }
    : data;
  const state = { ...query.state, data: storedData, status: 'success', error: null };
  return { ...query, state: { ...state, fetchFailureReason: null, isInvalidated: true } };
}

/** `meta.isPinnedUntilEnd` pins a record until its `endsAt`. */
function isPinned({ meta, state }) {
  return Boolean(meta?.isPinned || (meta?.isPinnedUntilEnd && isFuture(state.data.endsAt)));
}

function compareByPriority(first, second) {
  const pinnedDifference = Number(isPinned(second)) - Number(isPinned(first));
  return pinnedDifference || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

/** Serializes the queries that fit in MAX_CACHE_LENGTH: pinned ones first, then the newest. */
export function serializeCache(persistedClient) {
  const queries = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of persistedClient.clientState.queries.map(trimQuery).sort(compareByPriority)) {
    const { length } = JSON.stringify(query);
    if (length > remainingLength) continue;
    queries.push(query);
    remainingLength -= length;
  }
  return JSON.stringify({ ...persistedClient, clientState: { queries, mutations: [] } });
}

function shouldStoreQuery({ state, meta }) {
  return state.data !== undefined && !isMissingError(state.error) && !meta?.isTransient;
}

export function createPersistOptions(userId) {
  const storage = {
    getItem: (key) => AsyncStorage.getItem(key),
    removeItem: (key) => AsyncStorage.removeItem(key),
    // A throttled write can run after sign-out.
    setItem: (key, value) =>
      useSessionStore.getState().session?.userId === userId && AsyncStorage.setItem(key, value),
  };
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: getStorageKey(userId),
      serialize: serializeCache,
    }),
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: shouldStoreQuery,
      shouldDehydrateMutation: () => false,
    },
  };
}

export function deleteQueryCache(userId) {
  return AsyncStorage.removeItem(getStorageKey(userId));
}
