/** Records each request to open another app in `requests`. `openUrl` simulates a tapped link. */
export function createFakeLinks() {
  const listeners = new Set();
  const requests = [];
  const recordRequest =
    (action, result) =>
    async (...parameters) => {
      requests.push({ action, parameters });
      return result;
    };

  return {
    requests,
    callPhone: recordRequest('callPhone'),
    composeSms: recordRequest('composeSms', 'sent'),
    openMaps: recordRequest('openMaps'),
    openSettings: recordRequest('openSettings'),
    shareText: recordRequest('shareText'),
    openUrl: (url) => listeners.forEach((listener) => listener(url)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
