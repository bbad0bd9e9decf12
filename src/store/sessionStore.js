import { create } from 'zustand';

/** `session` is `{ token, userId }` or null. `initialAccount` is the account from the sign-in. */
export const useSessionStore = create(() => ({ session: null, initialAccount: undefined }));

/** @param {{ token: string, user: object }} signInResponse */
export function startSession({ token, user }) {
  useSessionStore.setState({ session: { token, userId: user.id }, initialAccount: user });
}

/** Returns to sign-in. `watchSession` then deletes the token and the cached data. */
export function endSession() {
  useSessionStore.setState({ session: null, initialAccount: undefined });
}
