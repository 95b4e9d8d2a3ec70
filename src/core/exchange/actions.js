import { createAction } from '@reduxjs/toolkit'

/** The payload is `{ itemIds }`. A directory stands for every file inside it. */
export const shareRequested = createAction('exchange/shareRequested')

/** The payload is `{ itemId }`. */
export const emailRequested = createAction('exchange/emailRequested')

/** The payload is `{ itemId }`. */
export const openInRequested = createAction('exchange/openInRequested')
