import type { Signal } from '@/lib/web/signals'
import type { Command, Greeting } from '@/lib/web/wire'

/** A document's line to the app. */
export interface Connection {
  /** The view's `boot` prop. */
  boot: string
  /** True in a frame inside the page. On phones it gets `boot`, but sends and receives nothing. */
  nested: boolean
  send(message: string): void
  onReceive(listener: (message: string) => void): void
  /** Counts what the app is about to do in the page as the presenter's own tap or key. */
  noteGesture(): void
}

/** What differs between a phone's web view and a desktop frame. */
export interface Transport extends Greeting {
  nested: boolean
  write(wire: string): void
  listen(listener: (wire: string) => void): void
  /** Stops the page until the presenter answers. `input` is null for a yes-or-no question. */
  dialog(text: string, input: string | null): string | null
  /** Loads an address in the view's top document. */
  open(url: string): void
  /** Supplies what this kind of view lacks. */
  complete(view: View): void
}

/** The view around this document, as the parts of the surface script see it. */
export interface View {
  interactive: boolean
  signal(signal: Signal): void
  on<T extends Command['type']>(
    type: T,
    listener: (command: Extract<Command, { type: T }>) => void,
  ): void
}
