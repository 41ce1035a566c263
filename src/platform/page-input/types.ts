/** Lets the gestures around a web view work over it. */
export interface PageTouches {
  /** Views above a page see its touches until the returned function is called. */
  share(): () => void
  /** Call when a gesture begins: the page gets no tap or scroll from the touch that is down. */
  takeOver(): void
}
