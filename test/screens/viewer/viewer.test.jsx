import { act, fireEvent, waitFor } from '@testing-library/react-native'
import { View } from 'react-native'

import { PageMessage } from '#shared/viewer-messages.js'
import { storeItems } from '#test/support/library.js'
import { applyPolicy } from '#test/support/policy.js'
import { renderApp } from '#test/support/render-app.jsx'
import { getExpiringFields, VIEW_LIMIT_MS } from '#test/support/render-library.js'
import { startDevice } from '#test/support/test-device.js'

function FakeWebView ({ onMessage, onTerminated, isTextSelectable }) {
  return <View testID='web-view' {...{ onMessage, onTerminated, isTextSelectable }} />
}

async function renderLibraryWithFile ({ name = 'a.pdf', policy, ...fields } = {}) {
  const device = await startDevice()
  device.services.ViewerWebView = jest.fn(FakeWebView)
  await storeItems(device, { [name]: 'content' }, fields)
  if (policy) await applyPolicy(device, policy)
  return renderApp(device)
}

async function openViewer (options) {
  const app = await renderLibraryWithFile(options)
  await app.press(/^a\./)
  await app.findByRole('button', { name: 'File details' })
  return app
}

function listExportActions (app) {
  return ['Send', 'E-mail', 'Open in', 'Share'].filter((name) => app.queryByRole('button', { name }))
}

test.each([
  [{}, ['Send', 'E-mail', 'Open in', 'Share']],
  [{ allowEmail: false }, ['Send', 'Open in']],
  [{ allowOpenIn: false }, ['Send', 'E-mail']],
  [{ allowSend: false }, ['E-mail', 'Open in', 'Share']]
])('under the policy %j, offers %j', async (policy, expectedActions) => {
  const app = await openViewer({ policy })

  expect(listExportActions(app)).toEqual(expectedActions)
})

test('shows the new name after Rename', async () => {
  const app = await openViewer()

  await app.press('Rename')
  await app.typeText('Name', 'Agenda.pdf')
  await app.press('Save')

  expect(await app.findByRole('heading', { name: 'Agenda.pdf' })).toBeVisible()
})

test('opens a type without a preview in another app', async () => {
  const app = await openViewer({ name: 'a.docx' })

  await app.press('Open in another app')

  await waitFor(() => expect(app.device.services.share.requests).toMatchObject([{ method: 'openFile' }]))
})

test('says why a type without a preview cannot be opened when allowOpenIn is false', async () => {
  const app = await openViewer({ name: 'a.docx', policy: { allowOpenIn: false } })

  expect(app.getByText(/rules don’t allow opening it/)).toBeVisible()
  expect(app.queryByRole('button', { name: 'Open in another app' })).toBeNull()
})

test('replaces a terminated WebView on Reload', async () => {
  const app = await openViewer()
  await act(async () => fireEvent(app.getByTestId('web-view'), 'terminated'))
  expect(app.queryByTestId('web-view')).toBeNull()

  await app.press('Reload')

  expect(app.getByTestId('web-view')).toBeOnTheScreen()
})

test('rejects a page number beyond the last page', async () => {
  const app = await openViewer()
  for (const message of [{ type: PageMessage.PAGE_CHANGED, pageNumber: 1, pageCount: 6 }, { type: PageMessage.RENDERED }]) {
    await act(async () => fireEvent(app.getByTestId('web-view'), 'message', JSON.stringify(message)))
  }

  await app.press('Page 1 of 6')
  await app.typeText('Page number', '7')
  await app.press('Go')

  expect(app.getByText('Enter a number from 1 to 6.')).toBeVisible()
})

describe('an expiring file', () => {
  test('has a countdown', async () => {
    const app = await openViewer(getExpiringFields())

    expect(app.getByRole('heading', { name: 'Deletes in' })).toBeVisible()
  })

  test('has no export action', async () => {
    const app = await openViewer(getExpiringFields())

    expect(listExportActions(app)).toEqual([])
  })

  test('has no text selection', async () => {
    const app = await openViewer(getExpiringFields())

    expect(app.getByTestId('web-view')).toHaveProp('isTextSelectable', false)
  })

  test('closes with the reason when it expires', async () => {
    const app = await openViewer(getExpiringFields())

    app.device.services.clock.advanceTime(VIEW_LIMIT_MS)

    await app.findByText('The viewing time is up, so “a.pdf” was closed and deleted.')
    expect(await app.findByText('No files yet — import or receive one.')).toBeVisible()
  })

  test('is never loaded when it expired before it was opened', async () => {
    const app = await renderLibraryWithFile(getExpiringFields())
    const row = await app.findByRole('button', { name: /^a\./ })

    await act(async () => {
      app.device.services.clock.advanceTime(VIEW_LIMIT_MS)
      fireEvent.press(row)
    })

    await app.findByText(/^The viewing time is up/)
    expect(app.device.services.ViewerWebView).not.toHaveBeenCalled()
  })
})
