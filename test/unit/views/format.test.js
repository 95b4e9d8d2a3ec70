import { formatBytes, formatCountdown, formatDuration, formatPercent } from '#views/format.js'

test.each([
  [0, '0 B'],
  [412_400, '412 KB'],
  [1_500_000, '1.5 MB'],
  [2_000_000, '2 MB']
])('formats %d bytes as %s', (sizeBytes, expected) => {
  expect(formatBytes(sizeBytes)).toBe(expected.replace(' ', '\u00a0'))
})

test.each([[4220, '4 KB'], [999_600, '1 MB'], [1_520_000, '1.5 MB']])('rounds %d bytes to %s', (sizeBytes, expected) => {
  expect(formatBytes(sizeBytes)).toBe(expected.replace(' ', '\u00a0'))
})

test.each([[0.2, '1 s'], [1800, '30 min'], [5400, '1 h 30 min'], [86_400, '24 h'], [187_500, '2 d 4 h']])(
  'formats a duration of %d seconds as %s',
  (durationSeconds, expected) => {
    expect(formatDuration(durationSeconds)).toBe(expected)
  }
)

test.each([
  [0, '00:00'],
  [581, '09:41'],
  [3600, '1 h']
])('formats a countdown of %d seconds as %s', (remainingSeconds, expected) => {
  expect(formatCountdown(remainingSeconds)).toBe(expected)
})

test('does not round an incomplete fraction up to 100%', () => {
  expect(formatPercent(0.999)).toBe('99%')
})
