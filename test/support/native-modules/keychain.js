/** NativeModules.RNKeychainManager */
export function createFakeKeychainManager ({ platform }) {
  const entries = new Map()
  return {
    entries,
    getGenericPasswordForOptions: async ({ service }) => entries.get(service) ?? false,
    resetGenericPasswordForOptions: async ({ service }) => { entries.delete(service) },
    async setGenericPasswordForOptions (options, username, password) {
      if (platform === 'android' && (!username || !password)) throw new Error('you passed empty or null username/password')
      entries.set(options.service, { ...options, username, password })
      return { service: options.service }
    }
  }
}
