export const spacing = Object.freeze({ xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 })

export const sizes = Object.freeze({
  line: 1,
  touchTarget: 44,
  control: 48,
  header: 52,
  row: 64,
  tile: 40,
  maxContentWidth: 640,
  maxDialogWidth: 420,
  tabletBreakpoint: 768
})

export const durations = Object.freeze({ opacityMs: 150, positionMs: 280 })

export const opacities = Object.freeze({ disabled: 0.45, pressed: 0.8 })
