import { hex as getContrastRatio } from 'wcag-contrast'

import { darkTheme, lightTheme, statusPanelTheme } from '#styles/themes.js'

const MIN_TEXT_CONTRAST = 4.5
const NEUTRAL_TEXT_TOKENS = ['text', 'secondaryText', 'captionText', 'selection']
const ALL_TEXT_TOKENS = [...NEUTRAL_TEXT_TOKENS, 'accent', 'error', 'warning', 'success', 'info']

const PAGE_TEXT_TOKENS = {
  background: ALL_TEXT_TOKENS,
  overlayBackground: ALL_TEXT_TOKENS,
  navigationBackground: [...NEUTRAL_TEXT_TOKENS, 'success'],
  selectionBackground: NEUTRAL_TEXT_TOKENS,
  selection: ['background'],
  accent: ['onAccent'],
  errorBackground: ['error'],
  warningBackground: ['warning']
}

describe.each([
  { themeName: 'light', theme: lightTheme, textTokensByBackground: PAGE_TEXT_TOKENS },
  { themeName: 'dark', theme: darkTheme, textTokensByBackground: PAGE_TEXT_TOKENS },
  { themeName: 'StatusPanel', theme: statusPanelTheme, textTokensByBackground: { centerBackground: ALL_TEXT_TOKENS } }
])('$themeName theme', ({ theme: { colors }, textTokensByBackground }) => {
  test.each(Object.entries(textTokensByBackground))('has 4.5:1 text contrast on %s', (backgroundToken, textTokens) => {
    const backgroundColor = colors[backgroundToken]
    const failingTokens = textTokens.filter((token) => getContrastRatio(colors[token], backgroundColor) < MIN_TEXT_CONTRAST)

    expect(failingTokens).toEqual([])
  })
})
