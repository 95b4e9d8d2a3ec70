import { readFileSync } from 'node:fs'
import { basename } from 'node:path'

import { AuthorizationErrorCode } from '#core/authorization/index.js'
import { emailRequested, ExchangeErrorCode, openInRequested, shareRequested } from '#core/exchange/index.js'
import { selectToast } from '#core/toasts/index.js'
import { AppError, ErrorCode } from '#shared/errors.js'
import { dispatchUntilRefused, dispatchUntilShared, listCopiedNames, startDeviceWithFile } from '#test/support/exchange.js'
import { EXPIRING_FIELDS, storeItems } from '#test/support/library.js'
import { startDevice } from '#test/support/test-device.js'
import { waitUntil } from '#test/support/wait-until.js'

const ACTION_CREATORS = {
  Share: (itemId) => shareRequested({ itemIds: [itemId] }),
  'E-mail': (itemId) => emailRequested({ itemId }),
  'Open in': (itemId) => openInRequested({ itemId })
}

function getNames (files) {
  return files.map(({ path }) => basename(path))
}

function removeMailApp (device) {
  device.services.share.emailFile = () => Promise.reject(new AppError(ErrorCode.NO_MAIL_APP, 'no mail account'))
}

describe('E-mail', () => {
  test('attaches a copy of the content under the display name', async () => {
    const { device, itemId } = await startDeviceWithFile()

    const { file, subject } = await dispatchUntilShared(device, emailRequested({ itemId }))

    expect([basename(file.path), file.mimeType, subject]).toEqual(['a.txt', 'text/plain', 'a.txt'])
    expect(readFileSync(file.path, 'utf8')).toBe('content')
  })

  test('falls back to the share sheet without a mail app', async () => {
    const { device, itemId } = await startDeviceWithFile()
    removeMailApp(device)

    expect(await dispatchUntilShared(device, emailRequested({ itemId }))).toMatchObject({ method: 'shareFiles' })
  })

  test('does not fall back when allowOpenIn is false', async () => {
    const { device, itemId } = await startDeviceWithFile({ policy: { allowOpenIn: false } })
    removeMailApp(device)

    expect(await dispatchUntilRefused(device, emailRequested({ itemId }))).toBe(ErrorCode.NO_MAIL_APP)
  })
})

describe('policy', () => {
  test.each([
    ['E-mail', 'allowEmail'],
    ['Open in', 'allowOpenIn'],
    ['Share', 'allowEmail'],
    ['Share', 'allowOpenIn']
  ])('refuses %s when %s is false', async (actionName, flag) => {
    const { device, itemId } = await startDeviceWithFile({ policy: { [flag]: false } })

    const errorCode = await dispatchUntilRefused(device, ACTION_CREATORS[actionName](itemId))

    expect(errorCode).toBe(AuthorizationErrorCode.FORBIDDEN_BY_POLICY)
  })

  test.each([true, false])('excludes mail from Open in unless allowEmail, which is %s', async (allowEmail) => {
    const { device, itemId } = await startDeviceWithFile({ policy: { allowEmail } })

    const shareRequest = await dispatchUntilShared(device, openInRequested({ itemId }))

    expect(shareRequest).toMatchObject({ method: 'openFile', excludeMail: !allowEmail })
  })
})

describe('an expiring file', () => {
  async function startDeviceWithMixedDirectory () {
    const device = await startDevice()
    const items = await storeItems(device, { Meeting: { 'open.txt': '', Inner: {} } })
    const parentId = items['Meeting/Inner'].id
    const expiringItems = await storeItems(device, { 'secret.txt': '' }, { parentId, ...EXPIRING_FIELDS })
    return { device, items: { ...items, ...expiringItems } }
  }

  test.each(Object.keys(ACTION_CREATORS))('is refused by a dispatched %s action', async (actionName) => {
    const { device, itemId } = await startDeviceWithFile(EXPIRING_FIELDS)

    expect(await dispatchUntilRefused(device, ACTION_CREATORS[actionName](itemId))).toBe(AuthorizationErrorCode.EXPORT_BANNED)
    expect(listCopiedNames(device)).toEqual([])
  })

  test.each(Object.keys(ACTION_CREATORS))('is not copied by %s of its parent directory', async (actionName) => {
    const { device, items } = await startDeviceWithMixedDirectory()

    await dispatchUntilRefused(device, ACTION_CREATORS[actionName](items['Meeting/Inner'].id))

    expect(listCopiedNames(device)).toEqual([])
  })

  test.each([
    ['a directory', ['Meeting']],
    ['a selection', ['Meeting/open.txt', 'secret.txt']]
  ])('is left out of %s that is shared, and counted', async (description, paths) => {
    const { device, items } = await startDeviceWithMixedDirectory()

    await dispatchUntilShared(device, shareRequested({ itemIds: paths.map((path) => items[path].id) }))

    expect(listCopiedNames(device)).toEqual(['open.txt'])
    const toast = await waitUntil(() => device.select(selectToast))
    expect(toast).toMatchObject({ textKey: 'viewer:exchange.excluded', values: { count: 1 } })
  })
})

describe('Share', () => {
  test('keeps two files of the same name from different directories', async () => {
    const device = await startDevice()
    const items = await storeItems(device, { Minutes: { 'a.txt': '', Old: { 'a.txt': '' } } })

    const { files } = await dispatchUntilShared(device, shareRequested({ itemIds: [items.Minutes.id] }))

    expect(getNames(files)).toEqual(['a.txt', 'a (2).txt'])
  })

  test('says that an empty directory has no files', async () => {
    const device = await startDevice()
    const items = await storeItems(device, { Empty: {} })

    expect(await dispatchUntilRefused(device, shareRequested({ itemIds: [items.Empty.id] }))).toBe(ExchangeErrorCode.NO_FILES)
  })

  test('copies once for a double tap', async () => {
    const { device, itemId } = await startDeviceWithFile()

    device.dispatch(shareRequested({ itemIds: [itemId] }))
    await dispatchUntilShared(device, shareRequested({ itemIds: [itemId] }))

    expect(listCopiedNames(device)).toEqual(['a.txt'])
  })

  test.each([
    ['reserved characters unchanged', 'a:b<c>.txt', 'a:b<c>.txt'],
    ['an emoji unchanged', 'Party 🎉.txt', 'Party 🎉.txt'],
    ['86 CJK characters truncated before the extension', `${'議'.repeat(86)}.txt`, `${'議'.repeat(83)}.txt`],
    ['86 CJK characters without an extension', '議'.repeat(86), '議'.repeat(85)],
    ['emoji truncated between surrogate pairs', `${'🎉'.repeat(70)}.txt`, `${'🎉'.repeat(62)}.txt`],
    ['joined emoji truncated between sequences', `${'👩‍💻'.repeat(30)}.txt`, `${'👩‍💻'.repeat(22)}.txt`],
    ['accents kept with their letters', `${'U\u0308'.repeat(90)}.txt`, `${'U\u0308'.repeat(83)}.txt`]
  ])('names the copy with %s', async (description, name, expectedName) => {
    const { device, itemId } = await startDeviceWithFile({ name })

    const { files } = await dispatchUntilShared(device, shareRequested({ itemIds: [itemId] }))

    expect(getNames(files)).toEqual([expectedName])
  })
})
