import { randomUUID } from 'node:crypto'
import { test as baseTest, expect } from '@playwright/test'

/** The gestures of a user on one device. `root` is its page, or its frame in the two-device preview. */
export function createGestures ({ page, root = page }) {
  async function press (name, role = 'button') {
    // A click waits for animation frames, which Chromium throttles in a background tab.
    await page.bringToFront()
    await root.getByRole(role, { name, exact: true }).last().click()
  }

  return {
    press,
    openTab: (name) => press(name, 'tab'),
    typeText: (label, text) => root.getByRole('textbox', { name: label, exact: true }).fill(text),
    /** Pages stay mounted while they are hidden, so text is looked up among the visible ones. */
    findText: (text) => root.getByText(text).filter({ visible: true }),

    /** Presses Import and answers the picker with `{ name: content }`. */
    async importFiles (contentByName) {
      const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), press('Import')])
      await fileChooser.setFiles(Object.entries(contentByName).map(([name, content]) => (
        { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) }
      )))
    }
  }
}

async function openDevice (context, { name = 'Meeting room A', hasSamples = false } = {}) {
  const deviceId = randomUUID()
  const page = await context.newPage()
  const parameters = new URLSearchParams({ id: deviceId, name })
  if (hasSamples) parameters.set('samples', '')
  await page.goto(`${process.env.PREVIEW_URL}device.html?${parameters}`)
  await page.getByRole('tab', { name: 'Library' }).waitFor({ timeout: 60_000 })

  /** Runs `callback({ services, store }, argument)` inside the device. */
  async function evaluate (callback, argument) {
    return (await page.evaluateHandle(() => window.handoutDevice)).evaluate(callback, argument)
  }

  return {
    ...createGestures({ page }),
    page,
    evaluate,
    // Playwright's own serialization takes seconds for a large action.
    dispatch: (action) => evaluate(({ store }, json) => { store.dispatch(JSON.parse(json)) }, JSON.stringify(action)),
    suspendAndResumeApp: () => evaluate(({ services }) => {
      services.appState.setState('background')
      services.appState.setState('active')
    }),
    contentDirectory: `${process.env.PREVIEW_DATA_DIRECTORY}/devices/${deviceId}/content`
  }
}

export const test = baseTest.extend({
  /** `openDevice(options)` opens a fresh install in its own page. The devices of one test discover each other. */
  openDevice: ({ context }, provide) => provide((options) => openDevice(context, options)),

  /** Any error or warning in the console fails the test. */
  consoleProblems: [async ({ context }, provide) => {
    const problems = []
    context.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) problems.push(message.text())
    })
    context.on('weberror', (webError) => problems.push(webError.error().stack))
    await provide(problems)
    expect(problems).toEqual([])
  }, { auto: true }]
})

export { expect }
