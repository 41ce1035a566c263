import { expect, test } from 'vitest'
import { dismissToast, setWarning, showToast, useToast } from './toasts'

test('a warning outlasts the toasts that come after it', () => {
  setWarning('Not saved')
  showToast('Not moved', 'error')
  dismissToast()
  expect(useToast.getState()).toMatchObject({ toast: null, warning: { text: 'Not saved' } })
  dismissToast()
  expect(useToast.getState().warning).toBeNull()
})
