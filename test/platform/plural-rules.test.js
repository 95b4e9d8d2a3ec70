import { i18n } from '#locales/index.js'

test('chooses plural forms without Intl.PluralRules, which Hermes lacks', () => {
  delete Intl.PluralRules
  i18n.addResources('en', 'test', { files_zero: 'no files', files_one: 'one file', files_other: 'several files' })

  expect([0, 1, 2].map((count) => i18n.t('test:files', { count }))).toEqual(['no files', 'one file', 'several files'])
})
