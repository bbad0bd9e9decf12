import { nanoid } from 'nanoid/non-secure';
import { useState } from 'react';

/** Returns one `clientRequestId` per mounted form, so that a retried create makes one record. */
export function useClientRequestId() {
  return useState(() => nanoid())[0];
}
