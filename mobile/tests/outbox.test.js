import { randomUUID } from "node:crypto";
import { setTimeout as delay } from "node:timers/promises";
import { getRomeDay, subtractDays } from "@cartellino/domain/day";
import { waitFor } from "@testing-library/react-native";
import fc from "fast-check";
import { createStore } from "zustand";
import { createHttpClient } from "@/api/httpClient";
import { withdrawPrice } from "@/api/prices";
import { fetchAllItems } from "@/api/requests";
import { sendEntry } from "@/outbox/entries";
import { createOutbox } from "@/outbox/outbox";
import { startOutboxSender } from "@/outbox/outboxSender";
import { createPriceFixtures, getBackendUrl, listPriceCents, postProduct } from "./support/backend";
import { startFaultProxy } from "./support/faultProxy";
import { waitForValue } from "./support/interactions";
import { createMemoryStorage } from "./support/phone";

jest.mock("@/utils/backoff", () => ({ computeBackoffMs: () => 1 }));

let stopSender;
afterEach(() => stopSender());

/** Runs an outbox and its sender, without the screens, against the real backend behind a fault proxy. */
async function startOutbox({ isOnline = true, timeoutMs } = {}) {
  const fixtures = await createPriceFixtures();
  const { user, pam } = fixtures;
  const product = await postProduct(user);
  const proxy = await startFaultProxy(getBackendUrl());
  const httpClient = createHttpClient({ apiUrl: proxy.url, getToken: () => user.token, timeoutMs });
  const networkStore = createStore(() => ({ isOnline }));
  const storage = createMemoryStorage();

  const harness = {
    user,
    proxy,
    storage,
    httpClient,
    goOnline: () => networkStore.setState({ isOnline: true }),
    getEntries: () => harness.outbox.store.getState().entries,
    listStoredCents: () => listPriceCents(user, product),
    buildEntry(priceCents, { ageDays = 1, ...payload } = {}) {
      const observedAt = new Date(
        Date.parse(subtractDays(getRomeDay(), ageDays)) + priceCents,
      ).toISOString();
      return {
        id: randomUUID(),
        type: "price",
        payload: { product, store: pam, priceCents, isPromo: false, observedAt, ...payload },
      };
    },
    async restart() {
      stopSender?.();
      harness.outbox = createOutbox(storage);
      await harness.outbox.openAccount(user.user.id);
      stopSender = startOutboxSender({
        outbox: harness.outbox,
        networkStore,
        onSent() {},
        sendEntry: (entry, signal) => sendEntry(httpClient, entry, signal),
      });
    },
  };
  await harness.restart();
  return harness;
}

function injectFaults(proxy, faults) {
  proxy.chooseFault = () => faults.shift();
}

test.each(["dropResponse", 408, 429, 503])(
  "a price is stored once after the fault %s",
  async (fault) => {
    const { outbox, proxy, buildEntry, getEntries, listStoredCents } = await startOutbox();
    injectFaults(proxy, [fault]);

    await outbox.addEntry(buildEntry(129));

    await waitForValue(getEntries, []);
    expect(await listStoredCents()).toEqual([129]);
  },
);

test("one refused entry does not block the others", async () => {
  const { outbox, buildEntry, getEntries, listStoredCents } = await startOutbox();

  await outbox.addEntry(buildEntry(101, { ageDays: 1 }));
  await outbox.addEntry(buildEntry(102, { store: { id: randomUUID() } }));
  await outbox.addEntry(buildEntry(103, { ageDays: 2 }));

  await waitForValue(
    () => getEntries().map(({ errorCode, attempts }) => [errorCode, attempts]),
    [["store_not_found", 1]],
  );
  expect(await listStoredCents()).toEqual([101, 103]);
});

test("an entry is Not sent after 10 attempts", async () => {
  const { outbox, proxy, buildEntry, getEntries } = await startOutbox();
  injectFaults(proxy, Array(10).fill(503));

  await outbox.addEntry(buildEntry(129));

  await waitFor(() =>
    expect(getEntries()).toMatchObject([{ attempts: 10, errorCode: "network_error" }]),
  );
});

test("a retry sends an entry that is Not sent", async () => {
  const { outbox, proxy, buildEntry, getEntries, listStoredCents } = await startOutbox();
  injectFaults(proxy, Array(10).fill(503));
  const entry = buildEntry(129);
  await outbox.addEntry(entry);
  await waitForValue(() => getEntries()[0].errorCode, "network_error");

  await outbox.retryEntry(entry.id);

  await waitForValue(listStoredCents, [129]);
});

test("no attempt is spent while offline", async () => {
  const { outbox, proxy, buildEntry, getEntries } = await startOutbox({ isOnline: false });
  proxy.chooseFault = () => 503;

  await outbox.addEntry(buildEntry(129));
  await delay(100);

  expect(getEntries()).toMatchObject([{ attempts: 0 }]);
});

test("a save replaces the queued entry for the same product, store and day", async () => {
  const { outbox, buildEntry, getEntries } = await startOutbox({ isOnline: false });
  await outbox.addEntry(buildEntry(129));

  await outbox.addEntry(buildEntry(139));

  expect(getEntries()).toMatchObject([{ payload: { priceCents: 139 } }]);
});

test("an offline Undo brings back the queued entry that the save replaced", async () => {
  const { outbox, buildEntry, goOnline, listStoredCents } = await startOutbox({ isOnline: false });
  await outbox.addEntry(buildEntry(129));
  const mistyped = buildEntry(1290);

  await outbox.undoPrice(mistyped, await outbox.addEntry(mistyped));

  goOnline();
  await waitForValue(listStoredCents, [129]);
});

test("Undo withdraws a price whose responses were all lost", async () => {
  const { outbox, proxy, buildEntry, listStoredCents } = await startOutbox();
  proxy.chooseFault = () => "dropResponse";
  const entry = buildEntry(1290);
  await outbox.addEntry(entry);
  await waitForValue(listStoredCents, [1290]);

  await outbox.undoPrice(entry);

  injectFaults(proxy, []);
  await waitForValue(listStoredCents, []);
});

test("a stored outbox of format version 1 is sent after a start", async () => {
  const { storage, user, buildEntry, restart, listStoredCents } = await startOutbox();
  const entries = [{ ...buildEntry(129), attempts: 3, nextAttemptAt: Date.now() + 86_400_000 }];
  await storage.setItem(
    `cartellino.outbox.${user.user.id}`,
    JSON.stringify({ version: 1, entries }),
  );

  await restart();

  await waitForValue(listStoredCents, [129]);
});

test("200 prices through timeouts, dropped responses, 5xx answers and restarts are each stored once", async () => {
  const harness = await startOutbox({ timeoutMs: 300 });
  const fault = fc.constantFrom(
    undefined,
    undefined,
    undefined,
    undefined,
    undefined,
    undefined,
    "hang",
    "dropResponse",
    500,
    503,
  );
  injectFaults(harness.proxy, fc.sample(fault, { seed: 1, numRuns: 1000, unbiased: true }));
  const restartDelaysMs = fc.sample(fc.nat(400), { seed: 2, numRuns: 200, unbiased: true });
  const amounts = Array.from({ length: 200 }, (_, index) => index + 1);

  for (const priceCents of amounts) {
    await harness.outbox.addEntry(harness.buildEntry(priceCents, { ageDays: priceCents }));
    if (restartDelaysMs[priceCents] < 50) {
      await delay(restartDelaysMs[priceCents]).then(harness.restart);
    }
  }
  await waitFor(() => expect(harness.getEntries().length).toBe(0), { timeout: 90_000 });

  const directClient = createHttpClient({
    apiUrl: getBackendUrl(),
    getToken: () => harness.user.token,
  });
  const reports = await fetchAllItems(directClient, "/me/prices");
  expect(reports.map(({ price }) => price.priceCents)).toEqual(amounts);
  // A duplicate would be a superseded row, which a withdrawal makes active again.
  for (const { price } of reports) await withdrawPrice(directClient, price.id);
  expect(await fetchAllItems(directClient, "/me/prices")).toEqual([]);
});
