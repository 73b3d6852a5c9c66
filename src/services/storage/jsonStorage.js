import { QUARANTINE_PREFIX } from './keys.js';

/** JSON values over `keyValueStorage`, which has AsyncStorage's interface. */
export function createJsonStorage({ keyValueStorage, clock }) {
  let storedKeys = new Set();
  let quarantinedValueCount = 0;
  const quarantineListeners = new Set();

  const listKeys = (prefix = '') => [...storedKeys].filter((key) => key.startsWith(prefix));

  async function writeText(key, text) {
    // A rejected write can still have reached the disk, so the key is registered first.
    storedKeys.add(key);
    await keyValueStorage.setItem(key, text);
  }

  async function remove(key) {
    await keyValueStorage.removeItem(key);
    storedKeys.delete(key);
  }

  return {
    async loadKeys() {
      storedKeys = new Set(await keyValueStorage.getAllKeys());
    },

    listKeys,

    quarantine: {
      listKeys: () => listKeys(QUARANTINE_PREFIX),
      /** Counts the values quarantined since the launch. */
      getNewValueCount: () => quarantinedValueCount,
      subscribe(listener) {
        quarantineListeners.add(listener);
        return () => quarantineListeners.delete(listener);
      },
    },

    /** Returns null for a missing value. A value that is not valid moves to a quarantine key. */
    async read(key, isValid = () => true) {
      const text = storedKeys.has(key) ? await keyValueStorage.getItem(key) : null;
      if (text === null) return null;

      const value = parseJson(text);
      if (value !== undefined && isValid(value)) return value;

      await writeText(`${QUARANTINE_PREFIX}${clock.now().toISOString()}/${key}`, text);
      await remove(key);
      quarantinedValueCount += 1;
      for (const listener of quarantineListeners) listener();
      return null;
    },

    write: (key, value) => writeText(key, JSON.stringify(value)),
    remove,
  };
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
