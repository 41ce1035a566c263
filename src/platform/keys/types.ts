export interface KeyPress {
  /** As in the web's `KeyboardEvent.key`: `ArrowRight`, `PageDown`, ` `, `b`, `.`, `F5`. */
  key: string
  repeat: boolean
}

/** Keys to take from the system and from pages; letters in lower case. */
export interface KeyClaim {
  keys: readonly string[]
  /** The ones still taken while a text field has focus, in the app or a page. */
  whileTyping: readonly string[]
}

/** Hardware keyboards and clickers. Each function returns the function that undoes it. */
export interface Keys {
  /** False where `capture` cannot tell by itself that a text field in a page has focus. */
  seesPageFields: boolean
  /** Takes the claimed keys, wherever the focus is, unless Ctrl, Alt or Meta is down. */
  capture(claim: KeyClaim, listener: (press: KeyPress) => void): () => void
  /** Reports at once, then on each change, whether a keyboard or clicker is known to be there. */
  watchConnection(listener: (connected: boolean) => void): () => void
}
