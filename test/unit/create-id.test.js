import crypto from 'node:crypto'

import { createSequentialIds } from '#shared/create-id.js'

test('createSequentialIds repeats no id within or across calls', () => {
  const ids = [...createSequentialIds(crypto, 300), ...createSequentialIds(crypto, 300)]

  expect(new Set(ids).size).toBe(600)
})
