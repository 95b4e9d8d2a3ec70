import { createAction } from '@reduxjs/toolkit'

/** Takes `{ itemIds }`. A directory stands for every file inside it. */
export const shareRequested = createAction('exchange/shareRequested')

/** Takes `{ itemId }`. */
export const emailRequested = createAction('exchange/emailRequested')

/** Takes `{ itemId }`. */
export const openInRequested = createAction('exchange/openInRequested')
