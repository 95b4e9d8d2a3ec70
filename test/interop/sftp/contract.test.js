import { describeRemoteFsContract } from '#test/contracts/remote-fs-contract.js'
import { describeSftpLinkCases } from '#test/contracts/sftp-link-cases.js'
import { startDropbear, startOpenSsh, startRcloneSftp } from '#test/support/ssh/interop-servers.js'
import { createSftpClient } from '#test/support/ssh/sftp-client.js'

describeRemoteFsContract('OpenSSH', async () => ({ ...await startOpenSsh(), remoteFs: createSftpClient() }))
describeRemoteFsContract('Dropbear', async () => ({ ...await startDropbear(), remoteFs: createSftpClient() }))
describeRemoteFsContract('rclone serve sftp', async () => ({ ...await startRcloneSftp(), remoteFs: createSftpClient() }))
describeSftpLinkCases('OpenSSH', startOpenSsh)
