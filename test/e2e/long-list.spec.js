import { range } from 'es-toolkit'

import { ItemKind, ItemSource, itemsSaved } from '#core/library/index.js'
import { sizes } from '#styles/metrics.js'
import { expect, test } from './support/fixtures.js'

const ITEM_COUNT = 10_000
const MAX_MOUNTED_ROW_COUNT = 60

function createItem (index) {
  const timestamp = new Date().toISOString()
  return {
    id: `item-${index}`,
    parentId: null,
    kind: ItemKind.FILE,
    name: `Scan ${index}.pdf`,
    sizeBytes: 1000,
    mimeType: 'application/pdf',
    createdAt: timestamp,
    modifiedAt: timestamp,
    source: ItemSource.IMPORT,
    expiresAt: null
  }
}

test('a tab switch keeps the scroll position of 10,000 rows without mounting them', async ({ openDevice }) => {
  const device = await openDevice()
  const { page } = device
  await device.dispatch(itemsSaved(range(ITEM_COUNT).map(createItem)))
  await device.findText('Scan 3.pdf').hover()
  await page.mouse.wheel(0, 500 * sizes.row)
  await expect(device.findText('Scan 503.pdf')).toBeInViewport()

  await device.openTab('Settings')
  await expect(device.findText('Launch lock')).toBeVisible()
  await device.openTab('Library')

  await expect(device.findText('Scan 503.pdf')).toBeInViewport()
  expect(await page.getByText(/^Scan \d+\.pdf$/).count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT)
})
