// Tells a mouse's events from those that the browser makes up after a tap or the Enter key.
interface Origins {
  pointerType?: string
  sourceCapabilities?: { firesTouchEvents: boolean } | null
}

export function isFromMouse(event: Event): boolean {
  if (!(event instanceof MouseEvent)) return false
  const { pointerType = 'mouse', sourceCapabilities } = event as Origins
  return (pointerType === 'mouse' || pointerType === 'pen') && !sourceCapabilities?.firesTouchEvents
}
