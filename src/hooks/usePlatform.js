import { createContext, useContext } from 'react';

export const PlatformContext = createContext(null);

/** Returns the device adapters that the entry point handed to App; see platform/index.js. */
export function usePlatform() {
  return useContext(PlatformContext);
}
