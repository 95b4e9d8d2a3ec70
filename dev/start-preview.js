import { startPreviewServer } from './preview-server.js'

const DEFAULT_PORT = 5173

const { url } = await startPreviewServer({
  port: Number(process.env.PORT ?? DEFAULT_PORT),
  dataDirectory: 'dev/.data',
  watchesFiles: true
})
console.log(`\n  Handout preview: ${url}\n`)
