// Pictures that were just drawn. They are wanted at once, and a full disk may not take them.
const MOST_HELD = 40

const held = new Map<string, { bytes: ArrayBuffer; blob?: Blob }>()

export function heldBlob(path: string): Blob | undefined {
  const picture = held.get(path)
  return picture && (picture.blob ??= new Blob([picture.bytes]))
}

function free(path: string): void {
  // The garbage collector would first let a whole deck's pictures pile up.
  held.get(path)?.bytes.transfer(0)
  held.delete(path)
}

/** Reads of `path` get a copy of `bytes` until enough newer pictures have come. */
export function hold(path: string, bytes: ArrayBuffer): void {
  held.set(path, { bytes: bytes.slice(0) })
  if (held.size > MOST_HELD) free(held.keys().next().value!)
}

/** `path` is a file or a folder. */
export function letGo(path: string): void {
  for (const known of held.keys()) if (`${known}/`.startsWith(`${path}/`)) free(known)
}
