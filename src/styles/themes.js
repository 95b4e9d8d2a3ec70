// The only place for color values. Components read them as `theme.colors.<token>`.

export const lightTheme = {
  colorScheme: 'light',
  colors: {
    background: '#f7f6f2',
    navigationBackground: '#eee3d6',
    overlayBackground: '#fdfcf9',
    pressedBackground: 'rgba(74, 53, 32, 0.1)',
    backdrop: 'rgba(23, 20, 17, 0.45)',
    shadow: 'rgba(23, 20, 17, 0.28)',
    text: '#23211d',
    secondaryText: '#5f5a54',
    captionText: '#69625a',
    divider: '#e7e1d6',
    border: '#d3cbbe',
    controlBorder: '#948b7e',
    selection: '#4a3520',
    selectionBackground: '#e9e3da',
    accent: '#c92f14',
    onAccent: '#ffffff',
    error: '#b3261e',
    errorBackground: '#f6e2de',
    warning: '#7d5800',
    warningBackground: '#f3ead2',
    success: '#24713f',
    info: '#2d5b94'
  }
}

export const darkTheme = {
  colorScheme: 'dark',
  colors: {
    background: '#171411',
    navigationBackground: '#262019',
    overlayBackground: '#211d18',
    pressedBackground: 'rgba(236, 217, 192, 0.1)',
    backdrop: 'rgba(0, 0, 0, 0.62)',
    shadow: 'rgba(0, 0, 0, 0.6)',
    text: '#efe9df',
    secondaryText: '#b9b0a3',
    captionText: '#998f82',
    divider: '#2b2620',
    border: '#413930',
    controlBorder: '#74695c',
    selection: '#ecd9c0',
    selectionBackground: '#30281f',
    accent: '#ff7052',
    onAccent: '#1a0c07',
    error: '#ff8f85',
    errorBackground: '#3a1d1a',
    warning: '#e3b552',
    warningBackground: '#332a14',
    success: '#6fc78d',
    info: '#8db4e8'
  }
}

const PANEL_BRIGHT = '#ff7052'
const PANEL_DIM = '#d9603f'

/** A StatusPanel is monochrome in both appearances: a word marks an error, not a hue. */
export const statusPanelTheme = {
  colorScheme: 'dark',
  textGlow: { textShadowColor: 'rgba(255, 92, 56, 0.45)', textShadowRadius: 7, textShadowOffset: { width: 0, height: 0 } },
  colors: {
    ...darkTheme.colors,
    background: '#140b06',
    centerBackground: '#1f1009',
    navigationBackground: 'transparent',
    overlayBackground: 'transparent',
    pressedBackground: 'rgba(255, 112, 82, 0.12)',
    text: PANEL_BRIGHT,
    secondaryText: PANEL_DIM,
    captionText: PANEL_DIM,
    divider: '#361810',
    border: '#5c2619',
    controlBorder: '#8f3b26',
    error: PANEL_BRIGHT,
    errorBackground: '#361810',
    warning: PANEL_BRIGHT,
    warningBackground: '#361810',
    selection: PANEL_BRIGHT,
    selectionBackground: '#2a130c',
    success: PANEL_BRIGHT,
    info: PANEL_BRIGHT
  }
}
