import { mkdirSync, writeFileSync } from 'node:fs'

import { expect, test } from '#test/e2e/support/fixtures.js'
import { ALL_FORM_FACTORS, captureScreen, captureWithText, PHONE_FORM_FACTORS } from './capture.js'

const OTHER_FINGERPRINT = 'SHA256:q1Vd0m7yJxP4c9TzR2bLw8EhK5uNfA3sGo6YiXe+D0k'

async function openServerTab (openDevice, options = { hasSamples: true }) {
  const device = await openDevice(options)
  await device.openTab('Server')
  return device
}

function setOnline (device, isOnline) {
  return device.evaluate(({ services: { network } }, isOnline) => network.setState({ ...network.getState(), isOnline }), isOnline)
}

/** Replaces the stored record `key` with `getNextValue(value)`, and restarts the app. */
async function changeRecord (device, key, getNextValue) {
  const { [key]: json } = await device.evaluate(({ services }, key) => services.storage.getMany([key]), key)
  const nextJson = JSON.stringify(getNextValue(JSON.parse(json)))
  await device.evaluate(({ services }, entries) => services.storage.setMany(entries), { [key]: nextJson })
  await device.page.reload()
  await device.openTab('Server')
}

/** From now on, that method of the HTTP service never answers. A transfer first reports some progress. */
function stallHttp (device, methodName) {
  return device.evaluate(({ services: { http } }, methodName) => {
    http[methodName] = ({ signal, onProgress }) => new Promise((resolve, reject) => {
      if (methodName !== 'sendRequest') onProgress(80_000)
      signal.addEventListener('abort', () => reject(signal.reason))
    })
  }, methodName)
}

test('adding a server', async ({ openDevice }) => {
  const device = await openServerTab(openDevice, {})
  await captureWithText(device, 'No server yet', 'servers-empty', PHONE_FORM_FACTORS)
  await device.press('Add server')
  await captureScreen(device, 'servers-add', ALL_FORM_FACTORS)
  await device.typeText('Host', 'http://nas.example.com')
  await device.typeText('Port', '70000')
  await device.press('Save')
  await captureWithText(device, 'unencrypted', 'servers-add-invalid')
  await device.press('Back')
  await captureWithText(device, 'Discard changes?', 'servers-add-discard')
})

test('host keys and sign-in', async ({ openDevice }) => {
  const device = await openServerTab(openDevice)
  await device.press(/^Head office/)
  await captureWithText(device, 'Trust this server?', 'servers-host-key-unknown')
  await device.press('Trust')
  await device.press('Back')
  await captureWithText(device, 'Not allowed', 'servers', ALL_FORM_FACTORS)

  await changeRecord(device, 'servers', ([sftp, webDav]) => [
    { ...sftp, hostKeyFingerprint: OTHER_FINGERPRINT },
    { ...webDav, username: 'guest' }
  ])
  await device.press(/^Head office/)
  await captureWithText(device, 'Connection blocked', 'servers-host-key-changed', PHONE_FORM_FACTORS)
  await device.press('Close')
  await device.press(/^Branch NAS/)
  await captureWithText(device, 'refused the user name', 'servers-sign-in-refused')
  await device.press('Close')

  await device.press('More actions for Head office')
  await captureScreen(device, 'servers-menu')
  await device.press('Edit server')
  await device.press('Forget fingerprint')
  await captureScreen(device, 'servers-host-key-forget')
  await device.press('Cancel')
  await captureScreen(device, 'servers-edit')
})

test('no connection', async ({ openDevice }) => {
  const device = await openServerTab(openDevice)
  await stallHttp(device, 'sendRequest')
  await device.press(/^Branch NAS/)
  await captureWithText(device, 'Connecting…', 'servers-connecting')
  await device.findText('Server unreachable').waitFor()
  await captureScreen(device, 'servers-unreachable', PHONE_FORM_FACTORS)
  await device.evaluate(({ services }) => services.permissions.setStatus('localNetwork', 'denied'))
  await device.press('Try again')
  await device.findText('local network').waitFor()
  await captureScreen(device, 'servers-permission-denied')
  await device.press('Close')
  await setOnline(device, false)
  await captureWithText(device, 'offline', 'servers-offline')
})

test('remote browser', async ({ openDevice }) => {
  const directory = `${process.env.PREVIEW_DATA_DIRECTORY}/office/Tokyo office`
  mkdirSync(`${directory}/Drafts`, { recursive: true })
  writeFileSync(`${directory}/二〇二七年度第一四半期取締役会議事録と添付資料.pdf`, Buffer.alloc(412_000))
  writeFileSync(`${directory}/Lease agreement for the third floor, signed by both parties.docx`, Buffer.alloc(1_200_000))

  const device = await openServerTab(openDevice)
  await device.press(/^Branch NAS/)
  await captureWithText(device, 'Phone list.txt', 'servers-browser', ALL_FORM_FACTORS)
  await device.press(/^Tokyo office/)
  await captureWithText(device, 'Drafts', 'servers-browser-long-names')
  await device.press(/^Drafts/)
  await captureWithText(device, 'is empty', 'servers-browser-empty')
  await device.press('Branch NAS', 'link')

  await setOnline(device, false)
  await captureWithText(device, 'offline', 'servers-browser-offline')
  await device.press(/^Minutes/)
  await captureWithText(device, 'You’re offline', 'servers-browser-failed')
  await stallHttp(device, 'sendRequest')
  await setOnline(device, true)
  await captureScreen(device, 'servers-browser-loading')
})

test('download and upload', async ({ openDevice }) => {
  const device = await openServerTab(openDevice)
  await device.press(/^Branch NAS/)
  await device.press('Upload')
  await device.press(/^Board agenda/, 'checkbox')
  await captureScreen(device, 'servers-upload-picker')
  await device.press('Close')

  await device.press('Select')
  await device.press(/^Board meeting/, 'checkbox')
  await device.press(/^Staff handbook/, 'checkbox')
  await captureScreen(device, 'servers-browser-selection')
  await device.press('Download')
  await captureScreen(device, 'servers-download-picker')
  await device.press('All files')
  await captureWithText(device, 'Downloaded 4 files.', 'servers-download-done', PHONE_FORM_FACTORS)
  await device.press('Show')
  await device.openTab('Server')

  await stallHttp(device, 'downloadFile')
  await device.press('Download Board meeting')
  await device.press('All files')
  await captureWithText(device, 'Downloading', 'servers-download-running', PHONE_FORM_FACTORS)
  await device.openTab('Library')
  await captureScreen(device, 'servers-download-compact')
  await device.press('Cancel')
  await device.press('Dismiss')

  await device.openTab('Server')
  await stallHttp(device, 'uploadFile')
  await device.press('Upload')
  await device.press(/^Board agenda/, 'checkbox')
  await device.press('Upload here')
  await captureWithText(device, 'Uploading', 'servers-upload-running')
})

test('office rules', async ({ openDevice }) => {
  const device = await openServerTab(openDevice)
  await device.press(/^Branch NAS/)
  await device.press('Download Board meeting')
  await device.press('All files')
  await expect(device.findText('Downloaded 3 files.')).toBeVisible()
  const { host, port } = await device.evaluate(({ store }) => store.getState().servers.servers[0])
  await changeRecord(device, 'policies', (entries) => {
    const [entry] = Object.values(entries)
    const rules = { ...entry.rules, allowOpenIn: false }
    return { ...entries, [`${host}:${port}`]: { ...entry, rules, unknownKeys: ['allowPrint'], problem: 'invalid-json' } }
  })

  await device.press('More actions for Branch NAS')
  await device.press('Remove')
  await captureWithText(device, 'Remove server?', 'servers-remove')
  await device.press('Remove')
  await device.press('Dismiss')
  await captureWithText(device, 'no longer saved', 'servers-rules-problems')
  await device.press(/^Drop its rules/)
  await captureWithText(device, 'deletes the 3 files', 'servers-rules-drop')

  const strictRules = { allowSend: false, allowReceive: false, allowDelete: false, allowUpload: false }
  await changeRecord(device, 'policies', (entries) => {
    const [entry] = Object.values(entries)
    return { [`${host}:${port}`]: { ...entry, rules: { ...entry.rules, ...strictRules } } }
  })
  await captureWithText(device, 'Not allowed', 'servers-rules-strict')
})
