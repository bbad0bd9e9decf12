import { create } from 'zustand';

/** Holds a `handline://` link until the user is signed in and it can be opened. */
export const useLinkStore = create(() => ({ pendingLink: null }));

export function setPendingLink(pendingLink) {
  useLinkStore.setState({ pendingLink });
}
