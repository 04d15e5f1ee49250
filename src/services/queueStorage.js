// One key an entry, so that two browser tabs never overwrite each other's changes and a damaged
// value costs one entry at most.
import { readStored, removeStored, storageKey, storedKeys, writeStored } from './deviceStorage';
import { discardPhoto } from './photoFiles';

const FORMAT = 1;

export function createQueueStorage(accountId) {
  const keyOf = (entryId) => storageKey('queue', accountId, entryId);

  return {
    /** Entries in a format that this release does not know are left where they are. */
    async load() {
      const stored = await Promise.all((await storedKeys(keyOf(''))).map(readStored));
      return stored
        .filter((record) => record?.format === FORMAT)
        .map((record) => record.entry)
        .sort((a, b) => a.position - b.position);
    },

    /** Works from the back, so if it is cut short the entry at the front is simply sent again. */
    async save(before, after) {
      for (const entry of after.filter((each) => !before.includes(each)).reverse()) {
        await writeStored(keyOf(entry.id), { format: FORMAT, entry });
      }
      for (const { id, kind } of before.filter(
        (old) => !after.some((each) => each.id === old.id),
      )) {
        await removeStored(keyOf(id));
        if (kind === 'photo') await discardPhoto(id);
      }
    },
  };
}
