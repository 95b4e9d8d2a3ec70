import { findControlDefects } from '#test/e2e/support/accessibility.js'
import { expect } from '#test/e2e/support/fixtures.js'

const OUTPUT_DIRECTORY = 'build/screenshots'
const LAYOUT_SETTLE_MS = 300
const HIDDEN_BANNER_STYLE = '.system-banner { display: none }'

const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } }
const FORM_FACTORS = {
  phone: PHONE,
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20 } },
  landscape: { viewport: { width: 844, height: 390 }, insets: { left: 47, right: 47, bottom: 21 } },
  tablet: { viewport: { width: 1194, height: 834 }, insets: { top: 24, bottom: 20 } },
  'tablet-portrait': { viewport: { width: 768, height: 1024 }, insets: { top: 24, bottom: 20 } },
  'large-text': { ...PHONE, fontScale: 2 }
}

/** For main screens. */
export const ALL_FORM_FACTORS = Object.keys(FORM_FACTORS)
export const PHONE_FORM_FACTORS = ['phone', 'small', 'large-text']
export const TABLET_FORM_FACTORS = ['tablet', 'tablet-portrait']

export async function setFormFactor (device, formFactorName) {
  const { page } = device
  const { viewport, insets, fontScale = 1 } = FORM_FACTORS[formFactorName]
  const session = await page.context().newCDPSession(page)
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 0, right: 0, bottom: 0, left: 0, ...insets } })
  await page.setViewportSize(viewport)
  await device.evaluate(({ services }, scale) => services.setFontScale(scale), fontScale)
  await page.waitForTimeout(LAYOUT_SETTLE_MS)
}

/**
 * Saves `<name>.<form factor>.<light|dark>.png` for each of `formFactorNames`, and checks the accessibility of the controls.
 * Afterwards the device has the first form factor.
 */
export async function captureScreen (device, name, formFactorNames = ['phone']) {
  const { page } = device
  await page.bringToFront()
  for (const formFactorName of formFactorNames) {
    await setFormFactor(device, formFactorName)
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme })
      await page.waitForTimeout(LAYOUT_SETTLE_MS / 2)
      const path = `${OUTPUT_DIRECTORY}/${name}.${formFactorName}.${colorScheme}.png`
      await page.screenshot({ path, style: HIDDEN_BANNER_STYLE })
    }
    expect.soft(await findControlDefects(page), `controls of ${name}.${formFactorName}`).toEqual([])
  }
  if (formFactorNames.length > 1) await setFormFactor(device, formFactorNames[0])
}

/** Calls `captureScreen` once `text` is visible. */
export async function captureWithText (device, text, name, formFactorNames) {
  await expect(device.findText(text).first()).toBeVisible()
  await captureScreen(device, name, formFactorNames)
}
