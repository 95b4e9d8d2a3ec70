// Behaviour of the shared components that matters only to native views, and that the preview cannot show.
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native'
import { noop } from 'es-toolkit'
import { I18nextProvider } from 'react-i18next'
import { DeviceEventEmitter, Platform } from 'react-native'

import { i18n } from '#locales/index.js'
import { TextField } from '#views/components/form/text-field.jsx'
import { FileName } from '#views/components/list/file-name.jsx'
import { CompactStatusPanel } from '#views/components/status/compact-status-panel.jsx'
import { useIsKeyboardVisible } from '#views/hooks/use-is-keyboard-visible.js'

afterEach(() => { Platform.OS = 'ios' })

describe('TextField', () => {
  const createField = (value) => <TextField label='Name' value={value} onChangeText={noop} />

  beforeEach(() => {
    render(createField('a'))
    fireEvent.changeText(screen.getByLabelText('Name'), 'ab')
  })

  test('keeps the typed text while its value is stale', () => {
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('ab')
  })

  test('replaces the typed text with a new value', () => {
    screen.rerender(createField('c'))

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('c')
  })
})

test('on Android, a long file name takes no screen reader focus from its row', () => {
  Platform.OS = 'android'
  const name = 'Minutes of the general meeting in May.pdf'

  render(<FileName name={name} isSingleLine />)

  expect(screen.getByLabelText(name)).toHaveProp('accessible', false)
})

test('a compact status panel gives a screen reader its percentage as the value of its button', () => {
  render(<I18nextProvider i18n={i18n}><CompactStatusPanel text='Sending' fraction={0.4} onPress={noop} /></I18nextProvider>)

  expect(screen.getByRole('button', { name: 'Sending' })).toHaveAccessibilityValue({ text: '40%' })
})

test.each([
  ['ios', 'keyboardWillShow'],
  ['android', 'keyboardDidShow']
])('on %s, the keyboard counts as visible from %s', (platform, eventName) => {
  Platform.OS = platform
  const { result } = renderHook(useIsKeyboardVisible)

  act(() => DeviceEventEmitter.emit(eventName, {}))

  expect(result.current).toBe(true)
})
