// A stand-in for the system's text size, which react-native-web fixes at 100%.
import { Dimensions } from 'react-native'

import { getMaxFontScale, typography } from '#styles/typography.js'

/** Text has its variant as an inline style, which these rules select it by. */
function createScaledRules (fontScale) {
  const textRules = Object.entries(typography).map(([variant, { fontFamily, fontSize, lineHeight }]) => {
    const scale = Math.min(fontScale, getMaxFontScale(variant))
    return `[style*="${fontFamily}"][style*="font-size: ${fontSize}px"][style*="line-height: ${lineHeight}px"] {
      font-size: ${fontSize * scale}px !important; line-height: ${lineHeight * scale}px !important }`
  })
  return [...textRules, `#root input { font-size: ${typography.body.fontSize * fontScale}px }`].join('\n')
}

/** Returns `setFontScale(fontScale)`. Call it before the app renders, so that its Dimensions listener runs first. */
export function createFontScaleSetter () {
  const styleElement = document.head.appendChild(document.createElement('style'))
  let currentFontScale = 1
  Dimensions.addEventListener('change', (dimensions) => { dimensions.window.fontScale = currentFontScale })

  return function setFontScale (fontScale) {
    currentFontScale = fontScale
    styleElement.textContent = createScaledRules(fontScale)
    window.visualViewport.dispatchEvent(new Event('resize'))
  }
}
