import { range } from 'es-toolkit'

import { findExceededLimit, ManifestLimit } from '#protocols/transfer/index.js'
import { createFile, startSender } from '#test/support/transfer/peers.js'

const NESTED_DIRECTORIES = range(313).map((index) => Array(32).fill(`${index}`))

function createContent ({ fileCount = 1, emptyDirectories = [], ...fields }) {
  const file = { path: '/content/0', name: 'a.pdf', sizeBytes: 1, mimeType: 'application/pdf', directoryPath: [], ...fields }
  return { files: Array(fileCount).fill(file), emptyDirectories }
}

test.each([
  ['10,000 files', { fileCount: 10_000 }],
  ['10,000 directories', { emptyDirectories: range(9999).map((index) => ['a', `${index}`]) }],
  ['a file of 2,000 MB', { sizeBytes: 2_000_000_000 }],
  ['32 directory levels', { directoryPath: Array(32).fill('a') }]
])('allows %s', (_, options) => {
  expect(findExceededLimit(createContent(options))).toBeNull()
})

test.each([
  ['10,001 files', { fileCount: 10_001 }, ManifestLimit.TOO_MANY_FILES],
  ['10,001 empty directories', { emptyDirectories: Array(10_001).fill(['a']) }, ManifestLimit.TOO_MANY_FILES],
  ['10,016 nested directories', { emptyDirectories: NESTED_DIRECTORIES }, ManifestLimit.TOO_MANY_FILES],
  ['a file over 2,000 MB', { sizeBytes: 2_000_000_001 }, ManifestLimit.FILE_TOO_LARGE],
  ['a file below 33 directory levels', { directoryPath: Array(33).fill('a') }, ManifestLimit.DIRECTORY_TOO_DEEP],
  ['an empty directory at level 33', { emptyDirectories: [Array(33).fill('a')] }, ManifestLimit.DIRECTORY_TOO_DEEP],
  ['a manifest over 4 MB in UTF-8', { fileCount: 5000, name: '議'.repeat(255) }, ManifestLimit.MANIFEST_TOO_LARGE]
])('refuses %s', (_, options, expectedLimit) => {
  expect(findExceededLimit(createContent(options))).toBe(expectedLimit)
})

test('createSender rejects with the exceeded limit', async () => {
  const files = [createFile({ directoryPath: Array(33).fill('a') })]

  await expect(startSender({ files })).rejects.toMatchObject({ code: ManifestLimit.DIRECTORY_TOO_DEEP })
})
