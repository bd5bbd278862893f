import { queryKeys } from "@/hooks/queries/queryKeys";
import { createQueryClient, startCachePersistence } from "@/services/queryCache";
import { createMemoryStorage } from "./support/phone";

const DAY_MS = 86_400_000;

/** Fills a cache, stores it, and returns the client of the next app start, `ageMs` later. */
async function restartWithCache(fillCache, ageMs = 0) {
  const storage = createMemoryStorage();
  const firstClient = createQueryClient();
  const persistence = await startCachePersistence(firstClient, storage);
  await fillCache(firstClient);
  await persistence.saveCache();

  const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now() + ageMs);
  const queryClient = createQueryClient();
  await startCachePersistence(queryClient, storage);
  clock.mockRestore();
  return { queryClient, storedBytes: Buffer.byteLength(storage.values.get("cartellino.cache")) };
}

test("the cache is restored after 31 days", async () => {
  const { queryClient } = await restartWithCache(
    (client) => client.setQueryData(["products", "a"], 1),
    31 * DAY_MS,
  );

  expect(queryClient.getQueryData(["products", "a"])).toBe(1);
});

test.each([
  [503, 1],
  [404, undefined],
])("after a refetch that failed with %i the stored data is %s", async (status, expected) => {
  const queryKey = ["products", "a"];

  const { queryClient } = await restartWithCache((client) => {
    client.setQueryData(queryKey, 1);
    return client.prefetchQuery({
      queryKey,
      staleTime: 0,
      retry: false,
      queryFn: () => Promise.reject({ status }),
    });
  });

  expect(queryClient.getQueryData(queryKey)).toBe(expected);
});

test("an oversized cache keeps the account's data and the newest products within Android's limit", async () => {
  const { queryClient, storedBytes } = await restartWithCache((client) => {
    client.setQueryData(queryKeys.listItems, [], { updatedAt: 1 });
    for (let index = 2; index <= 300; index += 1) {
      client.setQueryData(["products", index], "x".repeat(10_000), { updatedAt: index });
    }
  });

  expect(storedBytes).toBeLessThan(1_100_000);
  expect(
    [queryKeys.listItems, ["products", 300], ["products", 2]].map((key) =>
      Boolean(queryClient.getQueryData(key)),
    ),
  ).toEqual([true, true, false]);
});
