import { randomUUID } from "expo-crypto";
import { createStore } from "zustand";
import { createPersistedStore } from "@/services/persistedStores";

const GUEST = { user: null, token: null };

/** Restores the session. Its token is in secure storage, and its user in ordinary storage. */
export async function createSession({ storage, tokenStorage }, outbox) {
  const identityStore = await createPersistedStore(storage, "identity", {
    user: null,
    deviceId: randomUUID(),
  });
  const { user, deviceId } = identityStore.getState();
  // The iOS keychain outlives the app, so a token without a user is left from an earlier install.
  const token = user && (await tokenStorage.readToken());
  if (token) await outbox.openAccount(user.id);
  const store = createStore(() => ({ ...(token ? { user, token } : GUEST), isExpired: false }));
  let isEnding = false;

  async function clearSession({ isExpired }) {
    outbox.closeAccount();
    store.setState({ ...GUEST, isExpired });
    await Promise.all([identityStore.setState({ user: null }), tokenStorage.deleteToken()]);
  }

  return {
    store,
    deviceId,
    /** True when the stored cache and history are those of an account whose token is gone. */
    hasLostToken: Boolean(user && !token),
    clearSession,

    async startSession(session) {
      await tokenStorage.writeToken(session.token);
      await outbox.openAccount(session.user.id);
      await identityStore.setState({ user: session.user });
      store.setState({ ...session, isExpired: false });
    },

    /** Handles a 401. The one that the user's own sign-out provokes is not an expiry. */
    async expireSession() {
      if (!isEnding && store.getState().token) await clearSession({ isExpired: true });
    },

    /** Ends the session after `revokeAccess` succeeds, and erases the account's outbox. */
    async endSession(revokeAccess) {
      const userId = store.getState().user.id;
      isEnding = true;
      try {
        await revokeAccess();
        await clearSession({ isExpired: false });
        await outbox.eraseAccount(userId);
      } finally {
        isEnding = false;
      }
    },
  };
}
