import { describeTransportContract } from '#test/contracts/transport-contract.js'
import { createFakeTransportNetwork } from '#test/support/fake-transport.js'

describeTransportContract(() => createFakeTransportNetwork().createTransport)
