import { useWatch } from 'react-hook-form'

import { FormField } from './form-field.jsx'
import { PasswordField } from './password-field.jsx'

/** The fields "password" and "confirmation" of `form`, as `newPasswordSchema` validates them. */
export function NewPasswordFields ({ form, passwordLabel, confirmationLabel, isLabelHidden, autoFocus, onSubmit }) {
  const [password, confirmation] = useWatch({ control: form.control, name: ['password', 'confirmation'] })
  const fieldProps = { control: form.control, component: PasswordField, isLabelHidden }
  return (
    <>
      <FormField
        {...fieldProps}
        name='password'
        label={passwordLabel}
        autoFocus={autoFocus}
        enterKeyHint='next'
        submitBehavior='submit'
        onSubmitEditing={() => form.setFocus('confirmation')}
      />
      <FormField
        {...fieldProps}
        name='confirmation'
        label={confirmationLabel}
        isConfirmed={confirmation !== '' && confirmation === password}
        enterKeyHint='done'
        onSubmitEditing={onSubmit}
      />
    </>
  )
}
