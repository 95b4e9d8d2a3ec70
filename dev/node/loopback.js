import ipaddr from 'ipaddr.js'

import { AppError, ErrorCode } from '#shared/errors.js'

export const LOOPBACK_ADDRESS = '127.0.0.1'
const LOOPBACK_HOSTS = [LOOPBACK_ADDRESS, 'localhost']

/** Keeps test and preview traffic on this machine: any other host is unreachable before a packet is sent. */
export function assertLoopbackHost (host) {
  const isLoopback = LOOPBACK_HOSTS.includes(host) || (ipaddr.isValid(host) && ipaddr.process(host).range() === 'loopback')
  if (!isLoopback) throw new AppError(ErrorCode.UNREACHABLE, `host ${host} is not a loopback address`)
}
