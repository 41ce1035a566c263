import { expect, test } from 'vitest'
import { dismissToast, holdErrors, setWarning, showToast, useToast } from './toasts'

test('a warning outlasts the toasts that come after it', () => {
  setWarning('Not saved')
  showToast('Not moved', 'error')
  dismissToast()
  expect(useToast.getState()).toMatchObject({ toast: null, warning: { text: 'Not saved' } })
  dismissToast()
  expect(useToast.getState().warning).toBeNull()
})

test('an error that is held back outlasts the toast that comes after it', () => {
  const release = holdErrors()
  showToast('Not saved', 'error')
  showToast('The controller disconnected')
  dismissToast()
  release()
  expect(useToast.getState().warning.text).toBe('Not saved')
})
