import { expiryCheckRequested } from '#core/expiry/index.js'
import { deleteRequested, importRequested, moveRequested, selectItemsById } from '#core/library/index.js'
import { selectToast } from '#core/toasts/index.js'
import { killAtEveryWrite } from '#test/support/kill-harness.js'
import { readLibraryTree, storeItems } from '#test/support/library.js'
import { createExternalFiles } from '#test/support/test-device.js'

const INITIAL_TREE = { Minutes: { 2026: { 'May.txt': 'may' }, 'June.txt': 'june' }, Old: {}, 'a.txt': 'first' }

const hasToast = ({ device }) => device.select(selectToast) !== null

async function storeInitialTree (device) {
  return { items: await storeItems(device, INITIAL_TREE) }
}

test('a kill during an import stores all of its files or none, and all once they were reported', async () => {
  const pickedFiles = { 'b.txt': 'second', 'c.txt': 'third' }

  await killAtEveryWrite({
    setUp: storeInitialTree,
    startOperation ({ device }) {
      device.services.picker.queueSelection(createExternalFiles(pickedFiles))
      device.dispatch(importRequested({ parentId: null }))
    },
    isComplete: hasToast,
    verifyState ({ device, reportedItems }) {
      expect([INITIAL_TREE, { ...INITIAL_TREE, ...pickedFiles }]).toContainEqual(readLibraryTree(device))
      expect(Object.values(device.select(selectItemsById))).toEqual(expect.arrayContaining(reportedItems))
    }
  })
})

test('a kill during a move leaves all of its items in the source or all in the destination', async () => {
  const movedTree = { Old: { Minutes: INITIAL_TREE.Minutes, 'a.txt': 'first' } }

  await killAtEveryWrite({
    setUp: storeInitialTree,
    startOperation ({ device, items }) {
      device.dispatch(moveRequested({ itemIds: [items.Minutes.id, items['a.txt'].id], parentId: items.Old.id }))
    },
    isComplete: hasToast,
    verifyState: ({ device }) => expect([INITIAL_TREE, movedTree]).toContainEqual(readLibraryTree(device))
  })
})

test('a kill during a deletion leaves the directory whole or removes all of it', async () => {
  await killAtEveryWrite({
    setUp: storeInitialTree,
    startOperation: ({ device, items }) => device.dispatch(deleteRequested({ itemIds: [items.Minutes.id] })),
    isComplete: hasToast,
    verifyState: ({ device }) => expect([INITIAL_TREE, { Old: {}, 'a.txt': 'first' }]).toContainEqual(readLibraryTree(device))
  })
})

test('a kill during expiry leaves no expired file after the restart', async () => {
  const viewLimitMs = 60_000

  await killAtEveryWrite({
    async setUp (device) {
      await storeItems(device, INITIAL_TREE)
      const expiresAt = new Date(Date.now() + viewLimitMs).toISOString()
      await storeItems(device, { 'b.txt': 'second', 'c.txt': 'third' }, { expiresAt })
    },
    startOperation ({ device }) {
      device.services.clock.advanceTime(viewLimitMs)
      device.dispatch(expiryCheckRequested())
    },
    isComplete: ({ device }) => device.services.notifications.shownNotifications.length > 0,
    verifyState: ({ device }) => expect(readLibraryTree(device)).toEqual(INITIAL_TREE)
  })
})
