// What a file really is, by its first bytes.
export type FileType = 'pdf' | 'zip' | 'office' | 'image' | 'video' | 'html' | 'unknown'

/** PDF readers look this far into a file for its header. */
export const HEAD_BYTES = 1024

/** Those that must be at the very start come first: an archive may hold a PDF unpacked. */
const SIGNATURES: [FileType, RegExp][] = [
  ['zip', /^PK\x03\x04/],
  ['office', /^\xd0\xcf\x11\xe0/],
  ['image', /^(\x89PNG|\xff\xd8\xff|GIF8|RIFF[^]{4}WEBP|[^]{4}ftyp(hei|mif1|avif))/],
  ['video', /^([^]{4}ftyp|\x1aE\xdf\xa3|RIFF[^]{4}AVI)/],
  ['pdf', /%PDF-/],
  ['html', /<(!doctype (html|netscape)|html|head|body)\b/i],
]

export function fileType(head: Uint8Array): FileType {
  const text = String.fromCharCode(...head.subarray(0, HEAD_BYTES))
  return SIGNATURES.find(([, signature]) => signature.test(text))?.[0] ?? 'unknown'
}
