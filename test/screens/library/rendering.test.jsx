import { act } from '@testing-library/react-native'

import { storeItems } from '#test/support/library.js'
import { getExpiringFields, renderLibrary } from '#test/support/render-library.js'
import { Row } from '#views/components/list/row.jsx'

jest.mock('#views/components/list/row.jsx', () => ({ Row: jest.fn(jest.requireActual('#views/components/list/row.jsx').Row) }))

const FILES = { 'a.txt': '', 'b.txt': '', 'c.txt': '' }

const getRenderedNames = () => Row.mock.calls.map(([{ title }]) => title.props.name)

test('a selection toggle renders only its own row', async () => {
  const { app } = await renderLibrary(FILES)
  await app.press('Edit')
  Row.mockClear()

  await app.press(/^b\.txt/, 'checkbox')

  expect(getRenderedNames()).toEqual(['b.txt'])
})

test('a countdown tick renders only its badge', async () => {
  const { app } = await renderLibrary(FILES)
  await act(() => storeItems(app.device, { 'secret.txt': '' }, getExpiringFields()))
  Row.mockClear()

  app.device.services.clock.advanceTime(5 * 60_000 + 1000)
  await app.findByText(/^04:/)

  expect(getRenderedNames()).toEqual([])
})
