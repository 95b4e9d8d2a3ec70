import { sizes } from '#styles/metrics.js'

/** Runs in the page. Returns one line for each defect of the controls that are on screen. */
function listDefects (minTargetSize) {
  const stateAttributesByRole = { checkbox: 'aria-checked', radio: 'aria-checked', switch: 'aria-checked', tab: 'aria-selected' }
  const controls = [...document.querySelectorAll('#root :is(button, input, [tabindex])')]
    .filter((control) => !control.closest('[aria-hidden=true]'))
  return controls.flatMap((control) => {
    const role = control.role ?? (control.matches('input') && 'textbox')
    const name = control.ariaLabel ?? control.textContent
    const stateAttribute = stateAttributesByRole[role]
    const { offsetWidth, offsetHeight } = control
    return [
      !role && 'has no role',
      !name && 'has no name',
      stateAttribute && !control.hasAttribute(stateAttribute) && `has no ${stateAttribute}`,
      Math.min(offsetWidth, offsetHeight) < minTargetSize && `measures ${offsetWidth}x${offsetHeight}`
    ].filter(Boolean).map((defect) => `${role} "${name}" ${defect}`)
  })
}

/** Checks the role, name, state and target size of every control on the screen of `page`. */
export function findControlDefects (page) {
  return page.evaluate(listDefects, sizes.touchTarget)
}
