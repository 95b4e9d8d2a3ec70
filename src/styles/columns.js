import { sizes, spacing } from './metrics.js'

/** The centered column of a page's content and footer. */
export const pageColumn = { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center', paddingHorizontal: spacing.lg }

/** The same column inside a StatusPanel, which has the padding already. */
export const panelColumn = { width: '100%', maxWidth: sizes.maxContentWidth - 2 * spacing.lg, alignSelf: 'center' }
