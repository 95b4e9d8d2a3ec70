import { applyPolicy } from '#test/support/policy.js'
import { renderApp } from '#test/support/render-app.jsx'
import { openSession, startDevicePair } from '#test/support/sessions.js'

async function renderAppWithPolicy (rules) {
  const { sender, receiver } = await startDevicePair()
  await applyPolicy(receiver, rules)
  return { app: await renderApp(receiver), sender }
}

test.each([['allowSend', 'Send'], ['allowReceive', 'Receive']])('%s false hides the %s tab', async (flag, name) => {
  const { app } = await renderAppWithPolicy({ [flag]: false })

  expect(app.queryByRole('tab', { name })).toBeNull()
})

test('Send setup offers no limit above maxViewLimitSeconds', async () => {
  const { app } = await renderAppWithPolicy({ maxViewLimitSeconds: 1800 })

  await app.openTab('Send')

  expect(app.getByRole('radio', { name: '30 min' })).toBeVisible()
  expect(app.queryByRole('radio', { name: '1 h' })).toBeNull()
})

test('an offer shows the capped limit before Accept', async () => {
  const { app, sender } = await renderAppWithPolicy({ maxViewLimitSeconds: 600 })
  await openSession(sender, { viewLimitSeconds: 3600 })

  await app.openTab('Receive')
  await app.press(/^Meeting room/)

  expect(await app.findByText(/^This file is deleted 10 min after it arrives/)).toBeOnTheScreen()
})
