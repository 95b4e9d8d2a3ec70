// The model is a flat list of rows with the most literal reading of each rule, and shares no code with the Library.
import fc from 'fast-check'

import { deleteRequested, moveRequested, newDirectoryRequested, renameRequested, selectItemsById } from '#core/library/index.js'
import { runCleanups } from '#test/support/cleanup.js'
import { dispatchChange, expectConsistentLibrary, importFiles, readLibraryTree } from '#test/support/library.js'
import { getPropertyOptions } from '#test/support/property-options.js'
import { startDevice } from '#test/support/test-device.js'

const NAMES = ['a.txt', 'A.TXT', 'a (2).txt', 'Ü', 'u\u0308', 'Minutes']

function getUniqueName (rows, { id, parentId, name, isDirectory }) {
  const foldName = (text) => text.normalize('NFC').toLowerCase()
  const siblingNames = rows.filter((row) => row.parentId === parentId && row.id !== id).map((row) => foldName(row.name))
  let uniqueName = name
  for (let number = 2; siblingNames.includes(foldName(uniqueName)); number += 1) {
    uniqueName = isDirectory ? `${name} (${number})` : name.replace(/(\.\w+)?$/, ` (${number})$&`)
  }
  return uniqueName
}

function saveRow (rows, row) {
  return [...rows.filter(({ id }) => id !== row.id), { ...row, name: getUniqueName(rows, row) }]
}

function isInside (rows, id, ancestorId) {
  return id !== null && (id === ancestorId || isInside(rows, rows.find((row) => row.id === id).parentId, ancestorId))
}

function getTree (rows, parentId = null) {
  const children = rows.filter((row) => row.parentId === parentId)
  return Object.fromEntries(children.map((row) => [row.name, row.isDirectory ? getTree(rows, row.id) : row.content]))
}

/** Each command changes the device and resolves to the model's rows afterwards. */
const COMMANDS = {
  async importFile ({ device, rows, parentId, name, content }) {
    const [{ id }] = await importFiles(device, { [name]: content }, { parentId })
    return saveRow(rows, { id, parentId, name, content })
  },
  async createDirectory ({ device, rows, parentId, name }) {
    await dispatchChange(device, newDirectoryRequested({ parentId, name }))
    const id = Object.keys(device.select(selectItemsById)).find((itemId) => rows.every((row) => row.id !== itemId))
    return saveRow(rows, { id, parentId, name, isDirectory: true })
  },
  async renameItem ({ device, rows, row, name }) {
    await dispatchChange(device, renameRequested({ itemId: row.id, name }))
    return saveRow(rows, { ...row, name })
  },
  async moveItem ({ device, rows, row, parentId }) {
    await dispatchChange(device, moveRequested({ itemIds: [row.id], parentId }))
    return isInside(rows, parentId, row.id) ? rows : saveRow(rows, { ...row, parentId })
  },
  async moveItemAndUndo ({ device, rows, row, parentId }) {
    const toast = await dispatchChange(device, moveRequested({ itemIds: [row.id], parentId }))
    if (toast?.button) await dispatchChange(device, toast.button.action)
    return rows
  },
  async deleteItem ({ device, rows, row }) {
    await dispatchChange(device, deleteRequested({ itemIds: [row.id] }))
    return rows.filter(({ id }) => !isInside(rows, id, row.id))
  },
  async restartApp ({ device, rows }) {
    await device.startApp()
    return rows
  }
}

const stepArbitrary = fc.record({
  commandName: fc.constantFrom('importFile', 'createDirectory', ...Object.keys(COMMANDS)),
  rowIndex: fc.nat(),
  parentIndex: fc.nat(),
  name: fc.constantFrom(...NAMES),
  content: fc.string()
})

function runStep (device, rows, { commandName, rowIndex, parentIndex, name, content }) {
  const parentIds = [null, ...rows.filter((row) => row.isDirectory).map(({ id }) => id)]
  const runCommand = rows.length === 0 ? COMMANDS.createDirectory : COMMANDS[commandName]
  const parentId = parentIds[parentIndex % parentIds.length]
  return runCommand({ device, rows, row: rows[rowIndex % rows.length], parentId, name, content })
}

test('the Library equals a simple model after every step of any sequence of changes', async () => {
  await fc.assert(fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 40, size: 'max' }), async (steps) => {
    const device = await startDevice()
    let rows = []
    for (const step of steps) {
      rows = await runStep(device, rows, step)
      expect(readLibraryTree(device)).toEqual(getTree(rows))
    }
    await expectConsistentLibrary(device)
  }).afterEach(runCleanups), getPropertyOptions(25))
})
