// The native modules whose calls tests inspect. Each method is a Jest mock that succeeds by default.

const createMock = (result) => jest.fn(async () => result)

export function createMockModules ({ platform }) {
  const eventMethods = { addListener () {}, removeListeners () {} }
  const grantPermissions = async (permissions) => Object.fromEntries(permissions.map((permission) => [permission, 'granted']))
  return {
    NotifeeApiModule: {
      ...eventMethods,
      getConstants: () => ({}),
      createChannel: createMock(),
      displayNotification: createMock()
    },
    ReactNativeBlobUtil: {
      ...eventMethods,
      getConstants: () => ({}),
      fetchBlob: jest.fn(),
      fetchBlobForm: jest.fn(),
      actionViewIntent: createMock(true)
    },
    ReactNativeKCKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    RNCNetInfo: {
      ...eventMethods,
      configure: jest.fn(),
      getCurrentState: createMock({ type: 'wifi', isConnected: true, details: { ipAddress: '127.0.0.1' } })
    },
    RNCWebViewModule: {},
    RNDeviceInfo: {
      ...eventMethods,
      appName: 'Handout',
      bundleId: 'app.handout.mobile',
      model: platform === 'ios' ? 'iPhone 17' : 'Pixel 10',
      getDeviceName: createMock('Front desk')
    },
    RNDocumentPicker: { pick: createMock([]) },
    RNPermissions: {
      check: createMock('granted'),
      request: createMock('granted'),
      checkMultiple: jest.fn(grantPermissions),
      requestMultiple: jest.fn(grantPermissions),
      checkNotifications: createMock({ status: 'granted' }),
      requestNotifications: createMock({ status: 'granted' })
    },
    RNShare: {
      getConstants: () => ({ EMAIL: 'email' }),
      open: createMock({ success: true }),
      shareSingle: createMock({ success: true }),
      isBase64File: createMock(false),
      isPackageInstalled: createMock(true)
    },
    RNZeroconf: {
      scan: jest.fn(),
      stop: jest.fn(),
      registerService: jest.fn(async (type, protocol, domain, name) => ({ name })),
      unregisterService: createMock(),
      checkLocalNetworkAccess: createMock('granted')
    }
  }
}
