import { callWithItemsInUse } from '#core/library/index.js'
import { AppError, ErrorCode } from '#shared/errors.js'
import { readLibraryTree } from '#test/support/library.js'
import { renderLibrary } from '#test/support/render-library.js'
import { waitUntil } from '#test/support/wait-until.js'

test('acceptance 3: the counter shows 2 after Select all and 0 after Deselect all', async () => {
  const { app } = await renderLibrary({ 'a.pdf': '', 'b.pdf': '' })
  await app.press('Edit')

  await app.press('Select all')
  expect(app.getByText('2 selected')).toBeOnTheScreen()

  await app.press('Deselect all')
  expect(app.getByText('0 selected')).toBeOnTheScreen()
})

test('a long press enters Edit mode with that row checked', async () => {
  const { app } = await renderLibrary({ 'a.pdf': '', 'b.pdf': '' })

  await app.longPress(/^b\.pdf/)

  expect(app.getByRole('checkbox', { checked: true })).toHaveTextContent(/b\.pdf/)
})

test('Rename is not offered for two items', async () => {
  const { app } = await renderLibrary({ 'a.pdf': '', 'b.pdf': '' })

  await app.longPress(/^a\.pdf/)
  await app.press(/^b\.pdf/, 'checkbox')

  expect(app.queryByRole('button', { name: 'Rename' })).toBeNull()
})

test('Send opens Send setup with the selection', async () => {
  const { app } = await renderLibrary({ 'a.pdf': '', 'b.pdf': '' })
  await app.longPress(/^a\.pdf/)

  await app.press('Send')

  expect(app.getByRole('tab', { name: 'Send' })).toBeSelected()
  expect(app.getByText(/\.pdf$/)).toHaveTextContent('a.pdf')
})

test('Share passes the selected files to the share sheet', async () => {
  const { app } = await renderLibrary({ 'a.pdf': '', 'b.pdf': '' })
  await app.longPress(/^a\.pdf/)

  await app.press('Share')

  const request = await waitUntil(() => app.device.services.share.requests[0])
  expect(request.files).toEqual([{ path: expect.stringMatching(/\/a\.pdf$/), mimeType: 'application/pdf' }])
})

describe('Move', () => {
  async function openMovePicker (tree, rowName) {
    const { app } = await renderLibrary(tree)
    await app.longPress(rowName)
    await app.press('Move')
    return app
  }

  test('acceptance 4: "a.pdf" appears only in "Old" after it is moved there', async () => {
    const app = await openMovePicker({ 'a.pdf': '', Old: {} }, /^a\.pdf/)

    await app.press('Old')
    await app.findByText('Moved “a.pdf” to “Old”.')

    expect(app.queryByText('a.pdf')).toBeNull()
    await app.press(/^Old/)
    expect(app.getByText('a.pdf')).toBeOnTheScreen()
  })

  test('Undo restores the original parent', async () => {
    const app = await openMovePicker({ 'a.pdf': '', Old: {} }, /^a\.pdf/)
    await app.press('Old')

    await app.press('Undo')

    expect(await app.findByText('a.pdf')).toBeOnTheScreen()
  })

  test('blocks a moved directory and its descendants', async () => {
    const app = await openMovePicker({ Minutes: { 2026: {} }, Old: {} }, /^Minutes/)

    expect(app.getByRole('button', { name: /^Minutes/ })).toBeDisabled()
    expect(app.getByRole('button', { name: /^2026/ })).toBeDisabled()
    expect(app.getByRole('button', { name: 'Old' })).toBeEnabled()
  })

  test('a directory created in the picker can be the destination', async () => {
    const app = await openMovePicker({ 'a.pdf': '' }, /^a\.pdf/)

    await app.press('New folder')
    await app.typeText('Folder name', 'Old')
    await app.press('Create')
    await app.press('Old')

    await app.findByText(/^Moved/)
    expect(readLibraryTree(app.device)).toEqual({ Old: { 'a.pdf': '' } })
  })

  test('Back closes the picker and keeps the selection', async () => {
    const app = await openMovePicker({ 'a.pdf': '' }, /^a\.pdf/)

    await app.pressBack()

    expect(app.getByText('1 selected')).toBeOnTheScreen()
  })
})

describe('Delete', () => {
  async function openDeleteDialog () {
    const { app, items } = await renderLibrary({ Minutes: { 2026: { 'May.pdf': '' } }, 'a.pdf': '' })
    await app.longPress(/^Minutes/)
    await app.press('Delete')
    return { app, items }
  }

  test('asks first, with the count of a directory and its contents', async () => {
    const { app } = await openDeleteDialog()

    expect(app.getByText('Delete 3 items?')).toBeOnTheScreen()
    expect(app.getByText(/^“Minutes” and 2 items inside/)).toBeOnTheScreen()
  })

  test('removes the selection once confirmed', async () => {
    const { app } = await openDeleteDialog()

    await app.press('Delete')

    await app.findByText('Deleted 3 items.')
    expect(readLibraryTree(app.device)).toEqual({ 'a.pdf': '' })
  })

  test('explains that an item in use cannot be deleted', async () => {
    const { app, items } = await openDeleteDialog()

    app.device.store.runSaga(function * () {
      yield callWithItemsInUse([items['Minutes/2026/May.pdf'].id], () => new Promise(() => {}))
    })

    expect(await app.findByText(/being sent or uploaded/)).toBeOnTheScreen()
    expect(app.queryByRole('button', { name: 'Delete' })).toBeNull()
  })
})

describe('Rename', () => {
  async function typeNewName (name) {
    const { app } = await renderLibrary({ 'a.txt': '' })
    await app.longPress(/^a\.txt/)
    await app.press('Rename')
    await app.typeText('Name', name)
    return app
  }

  test.each(['a:b<c>.txt', '📎.txt', `${'議'.repeat(86)}.txt`])('stores and shows the name %s', async (name) => {
    const app = await typeNewName(name)

    await app.press('Save')

    expect(await app.findByRole('checkbox', { name })).toBeOnTheScreen()
  })

  test('shows an inline error for an invalid name', async () => {
    const app = await typeNewName('a/b.txt')

    await app.press('Save')

    expect(await app.findByRole('alert')).toHaveTextContent(/can’t contain “\/”/)
  })

  test('offers the typed name again when storage fails', async () => {
    const app = await typeNewName('b.txt')
    const storageError = new AppError(ErrorCode.STORAGE_FAILED, 'setMany failed')
    jest.spyOn(app.device.services.storage, 'setMany').mockRejectedValueOnce(storageError)
    await app.press('Save')

    await app.press('Try again')

    expect(await app.findByText('b.txt')).toBeOnTheScreen()
  })
})
