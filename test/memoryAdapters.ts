export function createMemoryStorage() {
  const values = new Map();
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  };
}

export function createMemoryKeychain() {
  const values = new Map();
  return {
    readToken: async () => values.get('token') ?? null,
    writeToken: async token => void values.set('token', token),
    deleteToken: async () => values.clear(),
  };
}
