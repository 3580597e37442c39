export function createMemoryStorage() {
  const values = new Map();
  return {
    values,
    getAll: async () => Object.fromEntries(values),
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
