import { describeRemoteFsContract } from '#test/contracts/remote-fs-contract.js'
import { describeSftpLinkCases } from '#test/contracts/sftp-link-cases.js'
import { startDevelopmentSftpServer } from '#test/support/ssh/development-server.js'
import { createSftpClient } from '#test/support/ssh/sftp-client.js'

describeRemoteFsContract('the development SFTP server', async () => (
  { ...await startDevelopmentSftpServer(), remoteFs: createSftpClient() }
))
describeSftpLinkCases('the development SFTP server', startDevelopmentSftpServer)
