import { computeFailureUpdate } from "@/outbox/retryPolicy";

const STORAGE_RETRY_MS = 5000;

/**
 * Sends the entries of `outbox` one at a time, oldest first, while the phone is online. An entry that
 * waits for its retry or is "Not sent" does not hold up the others.
 * @returns {() => void} stops the sender
 */
export function startOutboxSender({ outbox, networkStore, sendEntry, onSent }) {
  let timer;
  let activeRequest;
  let isStopped = false;

  const listPendingEntries = () =>
    outbox.store.getState().entries.filter(({ errorCode }) => !errorCode);
  // These entries skip their backoff once: the app has just started or the network has returned.
  let dueEntryIds = new Set(listPendingEntries().map(({ id }) => id));
  const getDelayMs = (entry) =>
    dueEntryIds.has(entry.id) ? 0 : Math.max(0, entry.nextAttemptAt - Date.now());

  async function attemptEntry(entry, signal) {
    dueEntryIds.delete(entry.id);
    await outbox.updateEntry(entry.id, { isAttempted: true });
    const { result, error } = await sendEntry(entry, signal).then(
      (value) => ({ result: value }),
      (reason) => ({ error: reason }),
    );
    // The session has ended, by a 401 for instance: the entry waits for the next sign-in.
    if (signal.aborted) return;
    if (!error) {
      onSent(entry, result);
      await outbox.removeEntry(entry.id);
    } else if (networkStore.getState().isOnline) {
      await outbox.updateEntry(entry.id, computeFailureUpdate(entry, error));
    }
  }

  async function sendNextEntry() {
    const entry = listPendingEntries().find((pending) => getDelayMs(pending) === 0);
    activeRequest = new AbortController();
    const minDelayMs =
      entry && (await attemptEntry(entry, activeRequest.signal).catch(() => STORAGE_RETRY_MS));
    activeRequest = undefined;
    scheduleNextEntry(minDelayMs);
  }

  function scheduleNextEntry(minDelayMs = 0) {
    clearTimeout(timer);
    const delaysMs = listPendingEntries().map(getDelayMs);
    if (isStopped || activeRequest || delaysMs.length === 0 || !networkStore.getState().isOnline) {
      return;
    }
    timer = setTimeout(sendNextEntry, Math.max(minDelayMs, Math.min(...delaysMs)));
  }

  const subscriptions = [
    outbox.store.subscribe((state, previous) => {
      if (state.userId !== previous.userId) activeRequest?.abort();
      scheduleNextEntry();
    }),
    networkStore.subscribe(() => {
      dueEntryIds = new Set(listPendingEntries().map(({ id }) => id));
      scheduleNextEntry();
    }),
  ];
  scheduleNextEntry();

  return function stopSender() {
    isStopped = true;
    clearTimeout(timer);
    activeRequest?.abort();
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
