import { useController } from 'react-hook-form'

import { translateErrorCode } from '#locales/index.js'
import { TextField } from './text-field.jsx'

/**
 * Binds `component`, a TextField or PasswordField, to the react-hook-form field `name`.
 * A schema's issue messages are error codes, which are translated in `namespace`.
 */
export function FormField ({ control, name, namespace, component: Field = TextField, ...props }) {
  const { field: { ref, value, onChange, onBlur }, fieldState } = useController({ control, name })
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      {...props}
      error={fieldState.error ? translateErrorCode(fieldState.error.message, { namespace }) : props.error}
    />
  )
}
