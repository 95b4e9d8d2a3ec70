import fc from 'fast-check'

import { getRestrictedKeys, isPolicyFileName, parsePolicyFile, PolicyProblem, rulesSchema } from '#core/policy/policy-file.js'
import { getPropertyOptions } from '#test/support/property-options.js'

const POLICY_TEXT = '{\n  "allowEmail": false,\n  "maxViewLimitSeconds": 3600\n}\n'
const BOM = '\ufeff'

const parseValues = (values) => parsePolicyFile(Buffer.from(JSON.stringify(values)))

test('allows what the file omits', () => {
  expect(getRestrictedKeys(parseValues({ allowEmail: false }).rules)).toEqual(['allowEmail'])
})

test('ignores and reports an unknown key', () => {
  const policy = parseValues({ allowPrint: false, constructor: 1 })

  expect(policy).toEqual({ ...parseValues({}), unknownKeys: ['allowPrint', 'constructor'] })
})

test.each(['true', 1, null, {}])('denies a flag with the value %j', (allowSend) => {
  expect(parseValues({ allowSend })).toMatchObject({ rules: { allowSend: false }, invalidKeys: ['allowSend'] })
})

test('reads a quoted maxViewLimitSeconds as its number', () => {
  expect(parseValues({ maxViewLimitSeconds: '3600' })).toEqual(parseValues({ maxViewLimitSeconds: 3600 }))
})

test.each(['1 h', 0, -1, 90.5, false])('takes the shortest limit for maxViewLimitSeconds %j', (maxViewLimitSeconds) => {
  const policy = parseValues({ maxViewLimitSeconds })

  expect(policy).toMatchObject({ rules: { maxViewLimitSeconds: 60 }, invalidKeys: ['maxViewLimitSeconds'] })
})

test.each([
  ['CRLF', Buffer.from(POLICY_TEXT.replaceAll('\n', '\r\n'))],
  ['a UTF-8 BOM', Buffer.from(BOM + POLICY_TEXT)],
  ['a UTF-16LE BOM', Buffer.from(BOM + POLICY_TEXT, 'utf16le')],
  ['a UTF-16BE BOM', Buffer.from(BOM + POLICY_TEXT, 'utf16le').swap16()]
])('reads the same rules from a file with %s', (_variant, bytes) => {
  expect(parsePolicyFile(bytes)).toEqual(parseValues({ allowEmail: false, maxViewLimitSeconds: 3600 }))
})

test.each(['', '[]', 'null', '{"allowEmail": false,}', '{"allowEmail": fal'])('rejects the text %j', (text) => {
  expect(() => parsePolicyFile(Buffer.from(text))).toThrow(expect.objectContaining({ code: PolicyProblem.INVALID_JSON }))
})

test('returns valid rules or INVALID_JSON for any bytes', () => {
  const keys = fc.oneof(fc.constantFrom('__proto__', ...Object.keys(rulesSchema.shape)), fc.string())
  const jsonFiles = fc.oneof(fc.dictionary(keys, fc.jsonValue({ maxDepth: 1 })), fc.jsonValue())
    .map((value) => Buffer.from(JSON.stringify(value)))
  const mutatedFiles = fc.tuple(fc.constantFrom('utf8', 'utf16le'), fc.nat(POLICY_TEXT.length), fc.nat(255))
    .map(([encoding, index, byte]) => Buffer.from(BOM + POLICY_TEXT, encoding).fill(byte, index, index + 1))

  fc.assert(fc.property(fc.oneof(fc.uint8Array(), jsonFiles, mutatedFiles), (bytes) => {
    try {
      return rulesSchema.safeParse(parsePolicyFile(bytes).rules).success
    } catch (error) {
      return error.code === PolicyProblem.INVALID_JSON
    }
  }), getPropertyOptions(1000))
})

test.each([
  'handout-policy.json',
  'Handout-Policy.JSON',
  'handout-policy.json. .',
  'handout-policy.json::$DATA',
  'hand\u200cout-policy.json',
  'ｈandout-polıcy.jſon'
])('%j is the policy file', (name) => {
  expect(isPolicyFileName(name)).toBe(true)
})

test.each(['handout-policy (2).json', 'handout-policy.json.txt', 'policy.json'])('%j is not the policy file', (name) => {
  expect(isPolicyFileName(name)).toBe(false)
})
