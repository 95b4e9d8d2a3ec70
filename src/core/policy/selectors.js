// The authorization rules import this file, so it must not import a saga.
import { createSelector } from '@reduxjs/toolkit'

import { combineRules } from './policy-file.js'

export const selectPolicyEntries = (state) => state.policy.entriesByAddress

/** The PolicyRules of the whole device. The strictest wins, so no server can lift the rules of another. */
export const selectEffectivePolicy = createSelector(
  [selectPolicyEntries],
  (entriesByAddress) => combineRules(Object.values(entriesByAddress).map(({ rules }) => rules))
)
