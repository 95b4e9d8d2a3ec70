export function createMemoryStorage (values = new Map()) {
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    setMany: async (entries) => Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeMany: async (keys) => keys.forEach((key) => values.delete(key))
  }
}

export function createMemoryKeychain (secrets = new Map()) {
  return {
    secrets,
    getSecret: async (credentialRef) => secrets.get(credentialRef) ?? null,
    setSecret: async (credentialRef, secret) => { secrets.set(credentialRef, secret) },
    removeSecret: async (credentialRef) => { secrets.delete(credentialRef) }
  }
}
