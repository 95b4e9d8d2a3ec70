// A family is both the file name in assets/fonts, which Android looks up, and the PostScript name, which iOS looks up.
const FontFamily = Object.freeze({
  REGULAR: 'CommitMono-400Regular',
  BOLD: 'CommitMono-700Regular',
  DISPLAY: 'DepartureMono-Regular'
})

const uppercase = { textTransform: 'uppercase', letterSpacing: 0.6 }

export const typography = {
  body: { fontFamily: FontFamily.REGULAR, fontSize: 15, lineHeight: 21 },
  bodyBold: { fontFamily: FontFamily.BOLD, fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: FontFamily.REGULAR, fontSize: 13, lineHeight: 18 },
  secondaryBold: { fontFamily: FontFamily.BOLD, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FontFamily.REGULAR, fontSize: 12, lineHeight: 17 },
  label: { fontFamily: FontFamily.REGULAR, fontSize: 12, lineHeight: 16, ...uppercase },
  button: { fontFamily: FontFamily.BOLD, fontSize: 13, lineHeight: 18, ...uppercase },
  tab: { fontFamily: FontFamily.REGULAR, fontSize: 11, lineHeight: 15, textTransform: 'uppercase' },
  tabBold: { fontFamily: FontFamily.BOLD, fontSize: 11, lineHeight: 15, textTransform: 'uppercase' },
  extension: { fontFamily: FontFamily.BOLD, fontSize: 10, lineHeight: 12, textTransform: 'uppercase' },
  title: { fontFamily: FontFamily.DISPLAY, fontSize: 22, lineHeight: 28, textTransform: 'uppercase' },
  display: { fontFamily: FontFamily.DISPLAY, fontSize: 33, lineHeight: 42 },
  hero: { fontFamily: FontFamily.DISPLAY, fontSize: 66, lineHeight: 78 },
  panelLabel: { fontFamily: FontFamily.DISPLAY, fontSize: 13, lineHeight: 18, ...uppercase, letterSpacing: 1 }
}

const DEFAULT_MAX_FONT_SCALE = 2

// Display type is large already, and tabs and file icons have a fixed width.
const MAX_FONT_SCALES = { tab: 1.1, tabBold: 1.1, extension: 1, title: 1.3, display: 1.2, hero: 1 }

export function getMaxFontScale (variant) {
  return MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE
}
