export function usePushMessages() {}
