import { z } from 'zod'

import { TransportKind } from '#protocols/transport.js'

export const Appearance = Object.freeze({ SYSTEM: 'system', LIGHT: 'light', DARK: 'dark' })

export const MAX_DEVICE_NAME_LENGTH = 32

/** Issue messages are error codes. */
export const deviceNameSchema = z.string().trim()
  .min(1, 'device-name-empty')
  .refine((name) => [...name].length <= MAX_DEVICE_NAME_LENGTH, 'device-name-too-long')

export const settingsSchema = z.object({
  deviceName: deviceNameSchema,
  isDeviceNameConfirmed: z.boolean(),
  defaultTransport: z.enum(TransportKind),
  defaultViewLimitSeconds: z.int().positive().nullable(),
  appearance: z.enum(Appearance)
})
