import { mkdir } from 'node:fs/promises'
import { resolve } from 'node:path'
import react from '@vitejs/plugin-react'
import { createServer } from 'vite'

import { LOOPBACK_ADDRESS } from './node/loopback.js'
import { attachRelay } from './relay/relay-server.js'
import { startOfficeServers } from './servers/office-servers.js'

// React Native libraries ship their browser code as .web.js files. The app has none.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.jsx', '.json']
const REACT_NATIVE_GLOBALS = { __DEV__: 'true', global: 'globalThis' }

function createViteServer ({ port, dataDirectory, watchesFiles }) {
  return createServer({
    configFile: false,
    root: 'dev/preview',
    publicDir: resolve('viewer/dist'),
    cacheDir: `${dataDirectory}/node_modules/.vite`,
    logLevel: 'warn',
    plugins: [react()],
    define: REACT_NATIVE_GLOBALS,
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
    optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS }, transform: { define: REACT_NATIVE_GLOBALS } } },
    server: { host: LOOPBACK_ADDRESS, port, watch: watchesFiles ? {} : null, fs: { allow: [resolve('.'), dataDirectory] } }
  })
}

/** Starts the page, the relay and the office servers on loopback. Everything they store goes below `dataDirectory`. */
export async function startPreviewServer ({ port, watchesFiles = false, ...options }) {
  const dataDirectory = resolve(options.dataDirectory)
  await mkdir(dataDirectory, { recursive: true })

  const office = await startOfficeServers(dataDirectory)
  const viteServer = await createViteServer({ port, dataDirectory, watchesFiles })
  await viteServer.listen()
  const relay = attachRelay({ httpServer: viteServer.httpServer, dataDirectory, office })

  return {
    url: viteServer.resolvedUrls.local[0],
    async close () {
      relay.close()
      await Promise.all([viteServer.close(), office.close()])
    }
  }
}
