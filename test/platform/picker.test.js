import { ErrorCode } from '#shared/errors.js'
import { createNativeError, resetNativeModules } from '#test/support/native-modules/install-native-modules.js'

const CONTENT_URI = 'content://com.example.files/1'

function loadPicker (platform) {
  const native = resetNativeModules({ platform })
  return { ...native, picker: require('#platform/picker.js').createPicker() }
}

test('returns an empty name for a document that has none', async () => {
  const { picker, modules } = loadPicker('android')
  modules.RNDocumentPicker.pick.mockResolvedValue([{ uri: CONTENT_URI, name: null, type: null }])
  expect(await picker.pickFiles()).toEqual([{ uri: CONTENT_URI, name: '' }])
})

test('offers no package directories on iOS', async () => {
  const { picker, modules } = loadPicker('ios')
  await picker.pickFiles()
  expect(modules.RNDocumentPicker.pick).toHaveBeenCalledWith(expect.objectContaining({ type: ['public.data'] }))
})

test('rejects a file URI on Android', async () => {
  const { picker, modules, rootDirectory } = loadPicker('android')
  modules.RNDocumentPicker.pick.mockResolvedValue([{ uri: `file://${rootDirectory}/a.pdf`, name: 'a.pdf', type: null }])
  await expect(picker.pickFiles()).rejects.toMatchObject({ code: ErrorCode.FILE_SYSTEM_FAILED })
})

test('returns no files when the user cancels', async () => {
  const { picker, modules } = loadPicker('ios')
  modules.RNDocumentPicker.pick.mockRejectedValue(createNativeError('OPERATION_CANCELED'))
  expect(await picker.pickFiles()).toEqual([])
})
