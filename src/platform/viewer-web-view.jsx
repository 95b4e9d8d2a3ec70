import { MainBundlePath } from '@dr.pogodin/react-native-fs'
import { Platform, StyleSheet } from 'react-native'
import { WebView } from 'react-native-webview'

import { convertPathToUri, isFileUri } from './file-uri.js'

const PAGE_PATH = '/viewer/index.html'

function getAndroidProps () {
  return {
    // Assets load although `allowFileAccess` stays off.
    source: { uri: `file:///android_asset${PAGE_PATH}` },
    // Android does not ask about the first load.
    onShouldStartLoadWithRequest: () => false,
    // A new window would get a WebView of its own, which navigates without `onShouldStartLoadWithRequest`.
    setSupportMultipleWindows: false,
    setBuiltInZoomControls: false,
    // The page applies the font scale itself. The WebView's would misplace a PDF's text layer.
    textZoom: 100
  }
}

/** iOS asks about the first load too, and may report /private/var as /var, so only the end of `url` is compared. */
function isInitialPageLoad ({ url, navigationType }) {
  return navigationType === 'other' && isFileUri(url) && url.endsWith(PAGE_PATH)
}

function getIosProps () {
  const bundleUri = convertPathToUri(MainBundlePath)
  return {
    source: { uri: bundleUri + PAGE_PATH },
    allowingReadAccessToURL: `${bundleUri}/viewer/`,
    onShouldStartLoadWithRequest: isInitialPageLoad,
    allowsLinkPreview: false,
    dataDetectorTypes: 'none',
    fraudulentWebsiteWarningEnabled: false,
    // The page scrolls an element of its own.
    bounces: false,
    automaticallyAdjustContentInsets: false
  }
}

/** @param {import('#shared/viewer-messages.js').ViewerWebViewProps} props */
export function ViewerWebView ({ ref, isTextSelectable, onMessage, onTerminated }) {
  return (
    <WebView
      ref={ref}
      {...(Platform.OS === 'ios' ? getIosProps() : getAndroidProps())}
      // The library opens a URL outside this list in another app, so every URL must reach the handler that refuses it.
      originWhitelist={['*']}
      textInteractionEnabled={isTextSelectable}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onError={onTerminated}
      onContentProcessDidTerminate={onTerminated}
      onRenderProcessGone={onTerminated}
      style={styles.webView}
    />
  )
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' }
})
