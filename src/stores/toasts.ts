// Short messages at the edge of the phone's screen. They never reach the output.
import { create } from 'zustand'
import { describeError } from '@/lib/errors'

export interface Toast {
  text: string
  tone: 'info' | 'error'
}

export const useToast = create(() => ({
  toast: null as Toast | null,
  /** An error that stays, behind any other toast, until it is dismissed or withdrawn. */
  warning: null as Toast | null,
  errorsHeld: false,
}))

export function setWarning(text: string | null): void {
  useToast.setState({ warning: text === null ? null : { text, tone: 'error' } })
}

export function showToast(text: string, tone: Toast['tone'] = 'info'): void {
  useToast.setState(({ toast, warning, errorsHeld }) => ({
    toast: { text, tone },
    // An error that nobody has seen yet waits behind the new toast.
    warning: warning ?? (errorsHeld && toast?.tone === 'error' ? toast : null),
  }))
}

/** While an audience is watching this screen, an error waits until the result is called. */
export function holdErrors(): () => void {
  useToast.setState({ errorsHeld: true })
  return () => useToast.setState({ errorsHeld: false })
}

export function dismissToast(): void {
  useToast.setState(({ toast }) => (toast ? { toast: null } : { warning: null }))
}

/** For `.catch`: says what failed, as in "Your notes were not saved", and why. */
export function reportFailure(what: string): (error: unknown) => void {
  return (error) => showToast(`${what}. ${describeError(error)}`, 'error')
}
