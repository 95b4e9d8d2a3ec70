import { deleteRequested, itemsSaved, usageStarted } from '#core/library/slice.js'
import { toastDismissed } from '#core/toasts/index.js'
import { expect, test } from '#test/e2e/support/fixtures.js'
import {
  ALL_FORM_FACTORS,
  captureScreen,
  captureWithText,
  PHONE_FORM_FACTORS,
  setFormFactor,
  TABLET_FORM_FACTORS
} from './capture.js'
import { findItem } from './find-item.js'

const CONTENT = Buffer.alloc(412_000)
const VIEW_LIMIT_MS = 10 * 60_000

/** Opens the sample documents, of which "Salary review.pdf" was received with a viewing limit. */
async function openSampleLibrary (openDevice) {
  const device = await openDevice({ hasSamples: true })
  await expect(device.findText('Salary review.pdf')).toBeVisible()
  const expiresAt = new Date(Date.now() + VIEW_LIMIT_MS).toISOString()
  await device.dispatch(itemsSaved([{ ...await findItem(device, 'Salary review.pdf'), expiresAt, senderName: 'Front desk' }]))
  return device
}

test('empty Library and import', async ({ openDevice }) => {
  const device = await openDevice()
  await captureScreen(device, 'library-empty', ALL_FORM_FACTORS)

  await device.press('New folder')
  await device.typeText('Folder name', '2026/2027')
  await device.press('Create')
  await captureScreen(device, 'library-new-directory-invalid', PHONE_FORM_FACTORS)
  await device.typeText('Folder name', 'Minutes')
  await device.press('Create')
  await device.press(/^Minutes/)
  await captureScreen(device, 'library-empty-directory')

  await device.importFiles({ 'January.pdf': CONTENT })
  await captureWithText(device, 'Imported', 'library-imported')

  await device.evaluate(({ services: { externalFiles, fileSystem } }) => {
    externalFiles.copyFile = (uri, path) => fileSystem.copyFile(`${path}.missing`, path)
  })
  await device.importFiles({ 'February.pdf': CONTENT })
  await captureWithText(device, 'Couldn’t import', 'library-import-failed', PHONE_FORM_FACTORS)
  await device.dispatch(toastDismissed())

  await device.evaluate(({ services: { externalFiles, fileSystem } }) => {
    externalFiles.copyFile = async (uri, path) => {
      externalFiles.copyFile = () => new Promise(() => {})
      await fileSystem.writeFile(path, Uint8Array.of(1))
    }
  })
  await device.importFiles({ 'February.pdf': CONTENT, 'March.pdf': CONTENT, 'April.pdf': CONTENT })
  await captureWithText(device, 'Importing 2 of 3', 'library-importing')
  await device.press('Cancel')

  await device.dispatch(deleteRequested({ itemIds: [(await findItem(device, 'Minutes')).id] }))
  await captureWithText(device, 'Folder deleted', 'library-missing-directory')
})

test('list and row menu', async ({ openDevice }) => {
  const device = await openSampleLibrary(openDevice)
  await captureScreen(device, 'library', ALL_FORM_FACTORS)

  await setFormFactor(device, 'small')
  await device.press('More')
  await captureScreen(device, 'library-header-menu', ['small'])
  await device.press('Close')

  await device.press(/^Sort by/)
  await captureScreen(device, 'library-sort')
  await device.press('Close')

  await device.press('More actions for Salary review.pdf')
  await captureScreen(device, 'library-menu-expiring')
  await device.press('Close')

  await device.press('More actions for Board agenda.pdf')
  await captureScreen(device, 'library-menu', PHONE_FORM_FACTORS)
  await device.press('Rename')
  await captureScreen(device, 'library-rename')
  await device.press('Cancel')

  await setFormFactor(device, 'tablet')
  await device.press(/^Salary review/)
  await captureWithText(device, '1 / 6', 'library-viewer', TABLET_FORM_FACTORS)
})

test('Edit mode', async ({ openDevice }) => {
  const device = await openSampleLibrary(openDevice)
  await device.press('Edit')
  await captureScreen(device, 'library-edit-none')
  for (const name of [/^Minutes/, /^Board agenda/, /^Salary review/]) await device.press(name, 'checkbox')
  await captureScreen(device, 'library-edit', ALL_FORM_FACTORS)

  await device.press('Delete')
  await captureScreen(device, 'library-delete', PHONE_FORM_FACTORS)
  await device.dispatch(usageStarted({ usageId: 'session', itemIds: [(await findItem(device, 'Board agenda.pdf')).id] }))
  await captureScreen(device, 'library-delete-in-use')
  await device.press('Close')

  await device.press('Move')
  await captureScreen(device, 'library-move-blocked')
  await device.press('Cancel')
  await device.press(/^Minutes/, 'checkbox')
  await device.press('Move')
  await captureScreen(device, 'library-move', ALL_FORM_FACTORS)
  await device.press('2027')
  await captureWithText(device, 'Moved 2 items', 'library-moved')
})

test('search and long names', async ({ openDevice }) => {
  const device = await openSampleLibrary(openDevice)
  await device.press(/^Minutes/)
  await device.press(/^2027/)
  await device.importFiles({
    'Extraordinary general meeting of the shareholders, with all appendices (final).pdf': CONTENT,
    '第十二回定時株主総会議事録および監査報告書の添付資料一式（最終版）.docx': CONTENT,
    '見積書 📎.xlsx': Buffer.alloc(88_000),
    README: Buffer.alloc(2000)
  })
  await expect(device.findText('Imported')).toBeVisible()
  await device.dispatch(toastDismissed())
  await captureScreen(device, 'library-long-names', ALL_FORM_FACTORS)

  await device.press('Search')
  await captureScreen(device, 'library-search-prompt')
  await device.typeText('Search all files', 'ary')
  await captureScreen(device, 'library-search', ALL_FORM_FACTORS)
  await device.typeText('Search all files', 'holiday')
  await captureScreen(device, 'library-search-empty')
})

test('item picker', async ({ openDevice }) => {
  const emptyDevice = await openDevice()
  await emptyDevice.openTab('Send')
  await emptyDevice.press('Add files')
  await captureScreen(emptyDevice, 'library-item-picker-empty', PHONE_FORM_FACTORS)

  const device = await openSampleLibrary(openDevice)
  await device.openTab('Send')
  await device.press('Add files')
  for (const name of [/^Minutes/, /^Board agenda/]) await device.press(name, 'checkbox')
  await captureScreen(device, 'library-item-picker', ALL_FORM_FACTORS)
})
