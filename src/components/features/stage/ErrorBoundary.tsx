// Stops a render error from taking more of the tree with it.
import { Component, type ReactNode } from 'react'

interface Props {
  children: ReactNode
  /** Runs before the effects of the lost children are cleaned up. */
  onError?: (error: unknown) => void
  /** The children get another try whenever this changes. */
  resetKey: unknown
}

interface State {
  failed: boolean
  resetKey: unknown
}

export class ErrorBoundary extends Component<Props, State> {
  override state: State = { failed: false, resetKey: this.props.resetKey }

  static getDerivedStateFromError(): Partial<State> {
    return { failed: true }
  }

  static getDerivedStateFromProps({ resetKey }: Props, state: State): State | null {
    return resetKey === state.resetKey ? null : { failed: false, resetKey }
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError?.(error)
  }

  override render(): ReactNode {
    return this.state.failed ? null : this.props.children
  }
}
