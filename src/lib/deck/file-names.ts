// Names of the user's files, going in and coming out.
import { LIMITS } from './limits'

const EXTENSION = /\.([a-z0-9]{1,5})$/i

/** The system's players go by the extension, so a file without one takes it from its type. */
export function extensionOf(file: { name: string; mimeType: string | null }): string {
  const subtype = file.mimeType?.split('/')[1]?.replace('quicktime', 'mov')
  return EXTENSION.exec(file.name)?.[1] ?? subtype ?? 'bin'
}

/** For a scaled copy of an image: PNG where the format may hold transparency, else JPEG. */
export function copyExtension(path: string): 'png' | 'jpg' {
  return /\.(jpe?g|jfif|hei[cf])$/i.test(path) ? 'jpg' : 'png'
}

export function titleFromFileName(name: string): string {
  return [...(name.replace(EXTENSION, '') || name)].slice(0, LIMITS.titleLength).join('')
}

/** A name that every file system takes as one plain file, within 255 bytes. */
export function fileNameFromTitle(title: string, extension: string): string {
  const safe = title
    .replace(/[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069/\\:*?"<>|%#]/gu, ' ')
    .replace(/\s+/g, ' ')
  const stem = [...safe]
    .slice(0, 60)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '')
  return `${stem || 'Presentation'}.${extension}`
}
