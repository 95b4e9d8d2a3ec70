// Writes the viewer page to viewer/dist/viewer/, which the iOS and Android projects copy into the app.
import { cp, mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises'
import { basename, dirname, join } from 'node:path'
import { build } from 'vite'

const SOURCE_DIRECTORY = import.meta.dirname
const OUTPUT_DIRECTORY = join(SOURCE_DIRECTORY, 'dist/viewer')
const PDFJS_DIRECTORY = join(SOURCE_DIRECTORY, '../node_modules/pdfjs-dist')
const WORKER_ENTRY_PATH = join(PDFJS_DIRECTORY, 'legacy/build/pdf.worker.mjs')

const BINARY_RESOURCES = [
  { directory: join(PDFJS_DIRECTORY, 'cmaps'), namePattern: /\.bcmap$/ },
  { directory: join(PDFJS_DIRECTORY, 'standard_fonts'), namePattern: /\.(pfb|ttf)$/ },
  // This leaves out the interpreter that would run a PDF's JavaScript.
  { directory: join(PDFJS_DIRECTORY, 'wasm'), namePattern: /^(jbig2|openjpeg)\.wasm$/ },
  { directory: join(SOURCE_DIRECTORY, '../assets/fonts'), namePattern: /^CommitMono-400Regular\.otf$/ }
]

/** Bundles `entry` as the classic script `<name>.js`, with its styles in `<name>.css`, and returns the code. */
async function buildScript ({ entry, name, globalName = name, write = true }) {
  const [{ output }] = await build({
    configFile: false,
    root: SOURCE_DIRECTORY,
    logLevel: 'error',
    build: {
      write,
      outDir: OUTPUT_DIRECTORY,
      emptyOutDir: false,
      target: ['chrome90', 'safari15'],
      lib: { entry, name: globalName, formats: ['iife'], fileName: () => `${name}.js`, cssFileName: name }
    }
  })
  return output[0].code
}

/** The counterpart of `loadTextResource` in resources.js. */
async function writeResource (path, content) {
  const outputPath = join(OUTPUT_DIRECTORY, 'resources', `${path}.js`)
  await mkdir(dirname(outputPath), { recursive: true })
  await writeFile(outputPath, `document.currentScript.resourceContent = ${JSON.stringify(content)}\n`)
}

async function writeBinaryResources ({ directory, namePattern }) {
  for (const name of await readdir(directory)) {
    const sourcePath = join(directory, name)
    const resourcePath = join(basename(directory), name)
    if (namePattern.test(name)) await writeResource(resourcePath, await readFile(sourcePath, 'base64'))
    if (name.startsWith('LICENSE')) await cp(sourcePath, join(OUTPUT_DIRECTORY, 'resources', resourcePath))
  }
}

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true })
await buildScript({ entry: 'main.js', name: 'main' })
await buildScript({ entry: 'pdf.js', name: 'pdf', globalName: 'pdfjs' })
const workerCode = await buildScript({ entry: WORKER_ENTRY_PATH, name: 'worker', write: false })
await writeResource('pdf-worker', workerCode)
await Promise.all(BINARY_RESOURCES.map(writeBinaryResources))
await cp(join(PDFJS_DIRECTORY, 'LICENSE'), join(OUTPUT_DIRECTORY, 'LICENSE-pdfjs'))
await cp(join(SOURCE_DIRECTORY, 'index.html'), join(OUTPUT_DIRECTORY, 'index.html'))
