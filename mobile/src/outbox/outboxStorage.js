// A change to the stored entries needs a new version and a migration in `readEntries`.
const FORMAT_VERSION = 1;

const buildKey = (userId) => `cartellino.outbox.${userId}`;

export async function readEntries(storage, userId) {
  const stored = await storage.getItem(buildKey(userId));
  if (!stored) return [];
  const { version, entries } = JSON.parse(stored);
  if (version !== FORMAT_VERSION) {
    throw new Error(
      `The outbox has format version ${version}; this release reads ${FORMAT_VERSION}`,
    );
  }
  return entries;
}

export function writeEntries(storage, userId, entries) {
  if (entries.length === 0) return storage.removeItem(buildKey(userId));
  return storage.setItem(buildKey(userId), JSON.stringify({ version: FORMAT_VERSION, entries }));
}
