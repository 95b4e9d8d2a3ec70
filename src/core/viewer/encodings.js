/** The WHATWG names that the Encoding menu offers. The first is the default, and a BOM overrides any of them. */
export const TEXT_ENCODINGS = Object.freeze([
  'utf-8',
  'shift_jis',
  'euc-jp',
  'iso-2022-jp',
  'windows-1252',
  'windows-1250',
  'windows-1251',
  'gb18030',
  'big5',
  'euc-kr',
  'utf-16le',
  'utf-16be'
])
