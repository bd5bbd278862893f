import { createStore } from "zustand";
import { getRecordKey } from "@/outbox/entries";
import { readEntries, writeEntries } from "@/outbox/outboxStorage";

const INITIAL_RETRY_STATE = { attempts: 0, nextAttemptAt: 0, errorCode: undefined };

/** The persistent queue of one account's writes. `outboxSender.js` empties it. */
export function createOutbox(storage) {
  const store = createStore(() => ({ userId: undefined, entries: [] }));
  const getEntries = () => store.getState().entries;
  const findEntry = (entryId) => getEntries().find(({ id }) => id === entryId);

  /** Shows `entries` at once and stores them. If storing fails, it restores the previous ones. */
  async function commitEntries(entries) {
    const previous = store.getState();
    if (!previous.userId) throw new Error("The outbox has no open account");
    store.setState({ entries });
    try {
      await writeEntries(storage, previous.userId, getEntries());
    } catch (error) {
      if (getEntries() === entries) store.setState(previous);
      throw Object.assign(new Error("The outbox could not be stored", { cause: error }), {
        code: "storage_failed",
      });
    }
  }

  function updateEntry(entryId, changes) {
    return commitEntries(
      getEntries().map((entry) => (entry.id === entryId ? { ...entry, ...changes } : entry)),
    );
  }

  return {
    store,
    updateEntry,

    async openAccount(userId) {
      store.setState({ userId, entries: await readEntries(storage, userId) });
    },
    /** The stored entries stay, for the account's next sign-in. */
    closeAccount: () => store.setState({ userId: undefined, entries: [] }),
    eraseAccount: (userId) => writeEntries(storage, userId, []),

    /** @returns the queued entry that `entry` replaced, if there was one */
    async addEntry(entry) {
      const replacedEntry = getEntries().find(
        (queued) => getRecordKey(queued) === getRecordKey(entry),
      );
      await commitEntries([
        ...getEntries().filter((queued) => queued !== replacedEntry),
        { ...entry, ...INITIAL_RETRY_STATE },
      ]);
      return replacedEntry;
    },

    removeEntry: (entryId) => commitEntries(getEntries().filter(({ id }) => id !== entryId)),

    retryEntry(entryId, payloadChanges) {
      return updateEntry(entryId, {
        ...INITIAL_RETRY_STATE,
        payload: { ...findEntry(entryId)?.payload, ...payloadChanges },
      });
    },

    /** Reverts a price entry, sent or not, and queues again the one that it replaced. */
    undoPrice(entry, replacedEntry) {
      const queued = findEntry(entry.id);
      const mayBeStored = !queued || queued.isAttempted;
      const withdrawal = {
        id: `undo:${entry.id}`,
        type: "withdrawal",
        payload: { undoneEntry: entry },
      };
      const addedEntries = [mayBeStored && withdrawal, replacedEntry].filter(Boolean);
      return commitEntries([
        ...getEntries().filter((other) => other !== queued),
        ...addedEntries.map((added) => ({ ...added, ...INITIAL_RETRY_STATE })),
      ]);
    },
  };
}
