const MAX_ENTRY_COUNT = 50;

// Kept in memory because the system HTTP cache would keep responses on disk after sign-out.
const entryByUrl = new Map();

export function clearConditionalRequests() {
  entryByUrl.clear();
}

const isConditional = (config) => config.method === 'get' && !config.isUnconditional;

/**
 * Makes `client` revalidate each repeated GET by ETag, so an unchanged poll has no body. A request
 * whose URL does not repeat sets `isUnconditional`, so that it evicts no entry.
 */
export function enableConditionalRequests(client) {
  client.interceptors.request.use((config) => {
    const entry = isConditional(config) && entryByUrl.get(client.getUri(config));
    if (!entry) return config;

    config.headers['If-None-Match'] = entry.etag;
    return {
      ...config,
      cachedData: entry.data,
      validateStatus: (status) => status === 200 || status === 304,
    };
  });

  client.interceptors.response.use((response) => {
    const { config, headers, status } = response;
    const data = status === 304 ? config.cachedData : response.data;
    if (isConditional(config) && headers.etag) {
      const url = client.getUri(config);
      entryByUrl.delete(url);
      entryByUrl.set(url, { etag: headers.etag, data });
      if (entryByUrl.size > MAX_ENTRY_COUNT) entryByUrl.delete(entryByUrl.keys().next().value);
    }
    return { ...response, data };
  });
}
