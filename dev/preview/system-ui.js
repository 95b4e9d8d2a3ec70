// Stand-ins for what the operating system draws: the picker, the share sheet and notification banners.
import { AppError, ErrorCode } from '#shared/errors.js'

const BANNER_DURATION_MS = 4000

export function createElement (tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties)
  element.append(...children)
  return element
}

export function showBanner ({ title, body, durationMs = BANNER_DURATION_MS }) {
  const banner = createElement('aside', { className: 'system-banner' }, createElement('b', {}, title), body)
  document.body.append(banner)
  setTimeout(() => banner.remove(), durationMs)
}

export function convertToExternalFiles (fileList) {
  return [...fileList].map((file) => ({ uri: URL.createObjectURL(file), name: file.name }))
}

export function pickFiles () {
  return new Promise((resolve) => {
    const input = createElement('input', { type: 'file', multiple: true, hidden: true })
    input.onchange = input.oncancel = () => {
      resolve(convertToExternalFiles(input.files))
      input.remove()
    }
    document.body.append(input)
    input.click()
  })
}

export function createExternalFileReader (fileSystem) {
  async function copyFile (uri, destinationPath) {
    const response = await fetch(uri).catch((error) => {
      throw new AppError(ErrorCode.FILE_NOT_FOUND, `cannot fetch uri ${uri}`, { cause: error })
    })
    await fileSystem.writeFile(destinationPath, new Uint8Array(0))
    await response.body.pipeTo(new WritableStream({ write: (chunk) => fileSystem.appendFile(destinationPath, chunk) }))
  }
  return { copyFile, releaseFile: async (uri) => URL.revokeObjectURL(uri) }
}

/** Offers the exported files as downloads. */
export function createShare (fileSystem) {
  async function createDownloadLink ({ path }) {
    const name = path.split('/').at(-1)
    return createElement('a', { href: await fileSystem.getFileUri(path), download: name }, name)
  }

  async function showSheet (title, files) {
    const sheet = createElement(
      'dialog', { className: 'system-sheet' },
      createElement('b', {}, title),
      createElement('p', {}, 'A phone opens its own sheet here. In the preview you can save the files.'),
      ...await Promise.all(files.map(createDownloadLink)),
      createElement('button', { onclick: () => sheet.close() }, 'Close')
    )
    document.body.append(sheet)
    sheet.showModal()
    await new Promise((resolve) => { sheet.onclose = resolve })
    sheet.remove()
  }

  return {
    shareFiles: ({ files }) => showSheet('Share', files),
    openFile: ({ file }) => showSheet('Open in another app', [file]),
    emailFile: ({ file }) => showSheet('New e-mail', [file])
  }
}
