import { registerCleanup } from '#test/support/cleanup.js'
import { resetNativeModules } from '#test/support/native-modules/install-native-modules.js'
import { waitUntil } from '#test/support/wait-until.js'

/** `link.addresses` holds the address that netinfo reports for each interface type. */
async function subscribeToNetwork ({ platform, link }) {
  const native = resetNativeModules({ platform })
  native.modules.RNCNetInfo.getCurrentState.mockImplementation(async (type = link.type) => {
    const details = { ipAddress: link.addresses[type] }
    return { type, isConnected: link.type !== 'none', isWifiEnabled: link.isWifiEnabled, details }
  })
  const states = []
  registerCleanup(require('#platform/network.js').createNetwork().subscribe((state) => states.push(state)))
  await waitUntil(() => states.length > 0)
  return { ...native, states }
}

test.each([
  ['Wi-Fi', 'ios', 'wifi', { wifi: '10.0.0.5' }],
  ['Ethernet', 'android', 'ethernet', { ethernet: '10.0.0.5' }],
  ['Wi-Fi without internet beside a cellular route', 'android', 'cellular', { wifi: '10.0.0.5' }],
  ['a hotspot without an uplink', 'android', 'none', { ethernet: '10.0.0.5' }],
  ['a hotspot with a cellular uplink', 'android', 'cellular', { ethernet: '10.181.7.1' }],
  ['a Personal Hotspot', 'ios', 'cellular', { wifi: '172.20.10.1' }]
])('reports %s as a local link', async (description, platform, type, addresses) => {
  const { states } = await subscribeToNetwork({ platform, link: { type, addresses } })
  expect(states[0]).toMatchObject({ isOnline: true, isWifiConnected: true, ipAddress: Object.values(addresses)[0] })
})

test.each([
  ['ios', { wifi: '0.0.0.0' }],
  ['android', {}]
])('reports cellular alone on %s as online without a local link', async (platform, addresses) => {
  const { states } = await subscribeToNetwork({ platform, link: { type: 'cellular', addresses } })
  expect(states[0]).toMatchObject({ isOnline: true, isWifiConnected: false, ipAddress: null })
})

test('reports no link as offline', async () => {
  const { states } = await subscribeToNetwork({ platform: 'ios', link: { type: 'none', addresses: {} } })
  expect(states[0]).toEqual({ isOnline: false, isWifiConnected: false, isWifiEnabled: null, ipAddress: null })
})

test('reads the Wi-Fi radio again when the Android window regains focus', async () => {
  const link = { type: 'cellular', addresses: {}, isWifiEnabled: false }
  const { states, AppState } = await subscribeToNetwork({ platform: 'android', link })
  link.isWifiEnabled = true
  const [, handleFocus] = AppState.addEventListener.mock.calls.find(([eventName]) => eventName === 'focus')
  handleFocus()
  expect(await waitUntil(() => states.at(-1).isWifiEnabled)).toBe(true)
})

describe('without a local link', () => {
  const POLL_INTERVAL_MS = 3000

  beforeEach(() => jest.useFakeTimers({ advanceTimers: true }))
  afterEach(() => jest.useRealTimers())

  test('finds the address of a hotspot without an event', async () => {
    const link = { type: 'cellular', addresses: {} }
    const { states } = await subscribeToNetwork({ platform: 'ios', link })
    link.addresses.wifi = '172.20.10.1'
    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS)
    expect(states.at(-1)).toMatchObject({ isWifiConnected: true, ipAddress: '172.20.10.1' })
  })

  test('does not repeat an unchanged state', async () => {
    const { states } = await subscribeToNetwork({ platform: 'ios', link: { type: 'cellular', addresses: {} } })
    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS)
    expect(states).toHaveLength(1)
  })
})

test('sends no reachability request', async () => {
  const fetch = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 })
  registerCleanup(() => fetch.mockRestore())
  await subscribeToNetwork({ platform: 'ios', link: { type: 'wifi', addresses: { wifi: '10.0.0.5' } } })
  expect(fetch).not.toHaveBeenCalled()
})
