// Bytes as text, since a phone's bridge carries only strings.

export function toDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader()
    reader.onload = () => resolve(reader.result as string)
    reader.onerror = () => reject(reader.error)
    reader.readAsDataURL(blob)
  })
}

export function bytesOf(dataUrl: string): Uint8Array<ArrayBuffer> {
  const bytes = atob(dataUrl.slice(dataUrl.lastIndexOf(',') + 1))
  return Uint8Array.from(bytes, (byte) => byte.charCodeAt(0))
}
