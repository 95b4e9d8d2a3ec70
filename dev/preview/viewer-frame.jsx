// The ViewerWebView service of the preview: the built viewer page, served at /viewer/, in a sandboxed iframe.
import { useEffect, useImperativeHandle, useRef } from 'react'

import pageHtml from '../../viewer/index.html?raw'

// What a phone's WebView provides before the page runs: the message bridge, and scrollbars that take no room.
const WEB_VIEW_SETUP = `
  <base href="/viewer/">
  <script>window.ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, '*') }</script>
  <style>* { scrollbar-width: none }</style>`

const FRAME_HTML = pageHtml.replace('<head>', `<head>${WEB_VIEW_SETUP}`)
const FRAME_STYLE = { flex: 1, width: '100%', minHeight: 0, border: 0 }

/** @param {import('#shared/viewer-messages.js').ViewerWebViewProps} props */
export function ViewerWebView ({ ref, onMessage }) {
  const frameRef = useRef(null)
  useImperativeHandle(ref, () => ({ postMessage: (text) => frameRef.current.contentWindow.postMessage(text, '*') }), [])

  useEffect(() => {
    function handleMessage (event) {
      if (event.source === frameRef.current?.contentWindow) onMessage(event.data)
    }
    window.addEventListener('message', handleMessage)
    return () => window.removeEventListener('message', handleMessage)
  }, [onMessage])

  return <iframe ref={frameRef} title='Viewer' sandbox='allow-scripts' srcDoc={FRAME_HTML} style={FRAME_STYLE} />
}
