import { registerCleanup } from '#test/support/cleanup.js'
import { PLATFORMS, resetNativeModules } from '#test/support/native-modules/install-native-modules.js'

const LIBRARY_DIRECTORY = '../../node_modules/react-native-webview/src'

/** Renders the library's real component, and returns the props that reach the native view. */
function renderWebView (platform, props) {
  const { modules, Linking } = resetNativeModules({ platform })
  const decideLoad = jest.fn()
  modules.RNCWebViewModule.shouldStartLoadWithLockIdentifier = decideLoad
  const constants = modules.ReactNativeFs.getConstants()
  modules.ReactNativeFs.getConstants = () => ({ ...constants, MainBundlePath: '/var/Bundle/Handout.app' })
  // Jest always resolves a module's iOS file.
  jest.doMock('react-native-webview', () => ({ WebView: require(`${LIBRARY_DIRECTORY}/WebView.${platform}.tsx`).default }))

  const { ViewerWebView } = require('#platform/viewer-web-view.jsx')
  const createElement = () => require('react').createElement(ViewerWebView, props)
  const { root, rerender } = require('@testing-library/react-native/pure').render(createElement())
  const rerenderWebView = () => rerender(createElement())
  return { nativeProps: root.findByType('RNCWebView').props, decideLoad, Linking, rerenderWebView }
}

function createLoadEvent (url) {
  return { nativeEvent: { url, navigationType: 'other', lockIdentifier: 1 } }
}

describe.each(PLATFORMS)('on %s', (platform) => {
  test('refuses other URLs without opening them in another app', () => {
    const { nativeProps, decideLoad, Linking } = renderWebView(platform)
    const urls = ['https://files.example/viewer/index.html', 'tel:100', 'file:///content/a1']

    urls.map(createLoadEvent).forEach(nativeProps.onShouldStartLoadWithRequest)

    expect(decideLoad.mock.calls).toEqual(urls.map(() => [false, 1]))
    expect(Linking.canOpenURL).not.toHaveBeenCalled()
  })

  test('passes on the text of a message', () => {
    const onMessage = jest.fn()

    renderWebView(platform, { onMessage }).nativeProps.onMessage({ nativeEvent: { data: 'text' } })

    expect(onMessage).toHaveBeenCalledWith('text')
  })
})

test.each([
  ['ios', 'onContentProcessDidTerminate'],
  ['android', 'onRenderProcessGone']
])('on %s, reports %s as termination', (platform, eventName) => {
  const onTerminated = jest.fn()

  renderWebView(platform, { onTerminated }).nativeProps[eventName]({ nativeEvent: {} })

  expect(onTerminated).toHaveBeenCalled()
})

test('on iOS, allows the first load of the bundled page', () => {
  const { nativeProps, decideLoad } = renderWebView('ios')

  nativeProps.onShouldStartLoadWithRequest(createLoadEvent(nativeProps.newSource.uri))

  expect(decideLoad).toHaveBeenCalledWith(true, 1)
})

test('on iOS, renders again without the warning about changed props', () => {
  const warn = jest.spyOn(console, 'warn')
  registerCleanup(() => warn.mockRestore())

  renderWebView('ios').rerenderWebView()

  expect(warn).not.toHaveBeenCalled()
})

test('on Android, loads the page from the assets with file access off', () => {
  const { nativeProps } = renderWebView('android')

  expect(nativeProps).toMatchObject({ newSource: { uri: 'file:///android_asset/viewer/index.html' }, allowFileAccess: false })
})
