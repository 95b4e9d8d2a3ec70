import { getMaxFontScale, typography } from '#styles/typography.js'

const OUTPUT_DIRECTORY = 'build/screenshots'
const LAYOUT_SETTLE_MS = 300

const FORM_FACTORS = {
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20 } },
  landscape: { viewport: { width: 844, height: 390 }, insets: { left: 47, right: 47, bottom: 21 } },
  tablet: { viewport: { width: 1194, height: 834 }, insets: { top: 24, bottom: 20 } },
  'large-text': { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 }, hasLargeText: true }
}

const TEXT_SCALES = Object.entries(typography).map(([variant, style]) => ({ ...style, scale: getMaxFontScale(variant) }))

/** Runs in the page. A browser has no system text size, so this scales each text as a phone at 200% would. */
function scaleTexts (textScales) {
  const rules = [...document.querySelectorAll('#root [dir], #root input')].map((element, elementIndex) => {
    const { fontFamily, fontSize } = getComputedStyle(element)
    const style = textScales.find((candidate) => fontFamily.includes(candidate.fontFamily) && fontSize === `${candidate.fontSize}px`)
    element.dataset.textIndex = elementIndex
    return style && `[data-text-index="${elementIndex}"] {
      font-size: ${style.fontSize * style.scale}px !important; line-height: ${style.lineHeight * style.scale}px !important }`
  })
  return document.head.appendChild(Object.assign(document.createElement('style'), { textContent: rules.filter(Boolean).join('') }))
}

export async function setFormFactor ({ page }, formFactorName) {
  const { viewport, insets } = FORM_FACTORS[formFactorName]
  const session = await page.context().newCDPSession(page)
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 0, right: 0, bottom: 0, left: 0, ...insets } })
  await page.setViewportSize(viewport)
  await page.waitForTimeout(LAYOUT_SETTLE_MS)
}

/**
 * Saves `<name>.<form factor>.<light|dark>.png`. A main screen is captured in every form factor,
 * and any other in `formFactors`. Afterwards the device has the first of them.
 */
export async function captureScreen (device, name, { isMainScreen = false, formFactors = ['phone'] } = {}) {
  const { page } = device
  const formFactorNames = isMainScreen ? Object.keys(FORM_FACTORS) : formFactors
  await page.bringToFront()
  for (const formFactorName of formFactorNames) {
    await setFormFactor(device, formFactorName)
    const scaleSheet = FORM_FACTORS[formFactorName].hasLargeText ? await page.evaluateHandle(scaleTexts, TEXT_SCALES) : null
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme })
      await page.waitForTimeout(LAYOUT_SETTLE_MS / 2)
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${formFactorName}.${colorScheme}.png`, style: '.system-banner { display: none }' })
    }
    await scaleSheet?.evaluate((sheet) => sheet.remove())
  }
  if (formFactorNames.length > 1) await setFormFactor(device, formFactorNames[0])
}
