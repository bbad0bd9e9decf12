export function createLiveDelivery() {
  return { start: async () => {}, stop: async () => {} };
}
