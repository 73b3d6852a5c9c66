/** A set of shard keys that is stored under `storageKey`. */
export function createShardKeyList(storage, storageKey) {
  let shardKeys = [];

  async function replaceKeys(nextShardKeys) {
    if (nextShardKeys.length === shardKeys.length) return;
    // A rejected write has an unknown outcome, so memory keeps only keys that both versions hold.
    shardKeys = shardKeys.filter((key) => nextShardKeys.includes(key));
    await storage.write(storageKey, nextShardKeys);
    shardKeys = nextShardKeys;
  }

  return {
    async load() {
      shardKeys = (await storage.read(storageKey, Array.isArray)) ?? [];
    },
    getKeys: () => shardKeys,
    addKeys: (addedKeys) => replaceKeys([...new Set([...shardKeys, ...addedKeys])]),
    removeKeys: (removedKeys) => replaceKeys(shardKeys.filter((key) => !removedKeys.includes(key))),
  };
}
