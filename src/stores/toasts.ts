// Short messages at the edge of the phone's screen. They never reach the output.
import { create } from 'zustand'
import { describeError } from '@/lib/errors'

export interface Toast {
  text: string
  /** `lasting` is an error that stays until it is dismissed. */
  tone: 'info' | 'error' | 'lasting'
}

export const useToast = create(() => ({ toast: null as Toast | null, errorsHeld: false }))

export function showToast(text: string, tone: Toast['tone'] = 'info'): void {
  useToast.setState({ toast: { text, tone } })
}

/** While an audience is watching this screen, an error waits until the result is called. */
export function holdErrors(): () => void {
  useToast.setState({ errorsHeld: true })
  return () => useToast.setState({ errorsHeld: false })
}

export function dismissToast(): void {
  useToast.setState({ toast: null })
}

/** For `.catch`: says what failed, as in "Your notes were not saved", and why. */
export function reportFailure(what: string): (error: unknown) => void {
  return (error) => showToast(`${what}. ${describeError(error)}`, 'error')
}
