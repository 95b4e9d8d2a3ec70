import { createNodeHttp } from '#dev/node/node-http.js'
import { describeHttpContract } from '#test/contracts/http-contract.js'

describeHttpContract('node:https', createNodeHttp)
