import { describeCryptoContract } from '#test/contracts/crypto-contract.js'
import { describeFileSystemContract } from '#test/contracts/file-system-contract.js'
import { describeKeychainContract } from '#test/contracts/keychain-contract.js'
import { describeStorageContract } from '#test/contracts/storage-contract.js'
import { describeTcpContract } from '#test/contracts/tcp-contract.js'
import { createTemporaryDirectory } from '#test/support/cleanup.js'
import { createNodeServices } from '#test/support/node-services.js'

describe.each([
  ['crypto', describeCryptoContract],
  ['fileSystem', describeFileSystemContract],
  ['keychain', describeKeychainContract],
  ['storage', describeStorageContract],
  ['tcp', describeTcpContract]
])('the Node %s service', (serviceName, describeContract) => {
  describeContract(() => createNodeServices({ rootDirectory: createTemporaryDirectory() })[serviceName])
})
