/** NativeModules.QuickBase64 */
export function createFakeQuickBase64 () {
  return {
    base64FromArrayBuffer: (arrayBuffer) => Buffer.from(arrayBuffer).toString('base64'),
    base64ToArrayBuffer: (base64) => new Uint8Array(Buffer.from(base64, 'base64')).buffer
  }
}
