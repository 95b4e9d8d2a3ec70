import { ErrorCode } from '#shared/errors.js'
import { resetNativeModules } from '#test/support/native-modules/install-native-modules.js'

const SERVICE = { type: 'handout', name: 'session', port: 4000, txt: { id: '1' } }

describe.each([['ios', -65570], ['android', 7]])('mDNS on %s', (platform, deniedCode) => {
  let native, mdns

  beforeEach(() => {
    native = resetNativeModules({ platform })
    mdns = require('#platform/mdns.js').createMdns()
  })

  function startBrowsing () {
    const listeners = { onResolved: jest.fn(), onRemoved: jest.fn(), onError: jest.fn() }
    const stopBrowsing = mdns.browseServices({ type: 'handout', ...listeners })
    const [scanId] = native.modules.RNZeroconf.scan.mock.lastCall
    const emitScanEvent = (eventName, payload) => native.emitEvent(eventName, { scanId, ...payload })
    return { ...listeners, scanId, stopBrowsing, emitScanEvent }
  }

  test('publishes the type, name, port and TXT record', async () => {
    await mdns.publishService(SERVICE)
    const parameters = native.modules.RNZeroconf.registerService.mock.lastCall
    expect(parameters.slice(0, 6)).toEqual(['handout', 'tcp', 'local.', 'session', 4000, [['id', '1']]])
  })

  test('unpublishes under the name that the system chose', async () => {
    native.modules.RNZeroconf.registerService.mockResolvedValue({ name: 'session (2)' })
    const unpublishService = await mdns.publishService(SERVICE)
    unpublishService()
    expect(native.modules.RNZeroconf.unregisterService.mock.lastCall[0]).toBe('session (2)')
  })

  test('rejects a refused publication with PERMISSION_DENIED', async () => {
    const nativeError = { userInfo: { domain: 'DNSSD', code: deniedCode, message: 'denied' } }
    native.modules.RNZeroconf.registerService.mockRejectedValue(nativeError)
    await expect(mdns.publishService(SERVICE)).rejects.toMatchObject({ code: ErrorCode.PERMISSION_DENIED })
  })

  test('reports a resolved service with its IPv4 addresses first', () => {
    const { emitScanEvent, onResolved } = startBrowsing()
    emitScanEvent('RNZeroconfResolved', { name: 'session', port: 4000, txt: { id: '1' }, addresses: ['::1', '127.0.0.1'] })
    expect(onResolved).toHaveBeenCalledWith({ name: 'session', port: 4000, txt: { id: '1' }, addresses: ['127.0.0.1', '::1'] })
  })

  test('reports a removed service', () => {
    const { emitScanEvent, onRemoved } = startBrowsing()
    emitScanEvent('RNZeroconfRemove', { name: 'session' })
    expect(onRemoved).toHaveBeenCalledWith('session')
  })

  test('reports a refused scan as PERMISSION_DENIED', () => {
    const { emitScanEvent, onError } = startBrowsing()
    emitScanEvent('RNZeroconfError', { code: deniedCode, message: 'denied' })
    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: ErrorCode.PERMISSION_DENIED }))
  })

  test('ignores an error that concerns one service', () => {
    const { emitScanEvent, onError } = startBrowsing()
    emitScanEvent('RNZeroconfError', { code: 'TIMEOUT', message: 'timed out', serviceName: 'session' })
    expect(onError).not.toHaveBeenCalled()
  })

  test('stops only its own scan', () => {
    const { stopBrowsing, scanId } = startBrowsing()
    startBrowsing()
    stopBrowsing()
    expect(native.modules.RNZeroconf.stop.mock.calls.map(([stoppedId]) => stoppedId)).toEqual([scanId])
  })
})

describe('the scan that holds the multicast lock on Android', () => {
  async function publishService () {
    const { RNZeroconf } = resetNativeModules({ platform: 'android' }).modules
    return { ...RNZeroconf, unpublishService: await require('#platform/mdns.js').createMdns().publishService(SERVICE) }
  }

  test('runs while a service is published', async () => {
    const { scan, stop } = await publishService()
    expect(scan).toHaveBeenCalledTimes(1)
    expect(stop).not.toHaveBeenCalled()
  })

  test('stops when the service is unpublished', async () => {
    const { scan, stop, unpublishService } = await publishService()
    unpublishService()
    expect(stop).toHaveBeenCalledWith(scan.mock.lastCall[0], 'NSD')
  })
})
