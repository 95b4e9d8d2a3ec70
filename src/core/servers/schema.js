import { attempt } from 'es-toolkit'
import { z } from 'zod'

import { ServerProtocol } from '#protocols/remote-fs.js'
import { MAX_PORT } from '#shared/address.js'
import { DEFAULT_PORTS, isSameEndpoint, parseHostField } from './address.js'

export const ServerErrorCode = Object.freeze({
  PASSWORD_EMPTY: 'server-password-empty',
  PASSWORD_MISSING: 'server-password-missing',
  PASSWORD_NOT_TRANSFERABLE: 'server-password-not-transferable',
  PORT_INVALID: 'port-invalid',
  USERNAME_EMPTY: 'username-empty'
})

const portSchema = z.int().min(1).max(MAX_PORT)

/** @typedef {z.infer<typeof serverSchema>} ServerConnection */
export const serverSchema = z.object({
  id: z.string(),
  name: z.string().min(1),
  protocol: z.enum(ServerProtocol),
  host: z.string().min(1),
  port: portSchema,
  basePath: z.string(),
  username: z.string(),
  // The password's key in the keychain.
  credentialRef: z.string(),
  hostKeyAlgorithm: z.string().nullable().default(null),
  hostKeyFingerprint: z.string().nullable().default(null),
  lastConnectedAt: z.iso.datetime().nullable().default(null)
})

const formValuesSchema = z.object({
  name: z.string().trim(),
  protocol: z.enum(ServerProtocol),
  host: z.string(),
  port: z.string().trim(),
  basePath: z.string().trim(),
  username: z.string().trim(),
  password: z.string()
})

/** Returns the arguments of `saveServer` that the form's texts stand for, and an error code for each invalid field. */
function resolveFormValues (formValues, savedServer) {
  const [hostError, hostFields] = attempt(() => parseHostField(formValues.host))
  const texts = { ...formValues, ...hostFields }
  const fields = { ...texts, name: texts.name || texts.host, port: Number(texts.port || DEFAULT_PORTS[texts.protocol]) }
  const keepsPassword = savedServer && (hostError || isSameEndpoint(savedServer, fields))
  const passwordErrorCode = savedServer ? ServerErrorCode.PASSWORD_NOT_TRANSFERABLE : ServerErrorCode.PASSWORD_EMPTY
  const errorCodes = {
    host: hostError?.code,
    port: !portSchema.safeParse(fields.port).success && ServerErrorCode.PORT_INVALID,
    username: !fields.username && ServerErrorCode.USERNAME_EMPTY,
    password: !fields.password && !keepsPassword && passwordErrorCode
  }
  return { fields, errorCodes }
}

/** The form that adds a server, or edits `savedServer`. The message of each issue is an error code. */
export function createServerFormSchema (savedServer) {
  return formValuesSchema.transform((formValues, context) => {
    const { fields, errorCodes } = resolveFormValues(formValues, savedServer)
    for (const [fieldName, errorCode] of Object.entries(errorCodes)) {
      if (errorCode) context.addIssue({ code: 'custom', path: [fieldName], message: errorCode })
    }
    return fields
  })
}
