// The desktop has one file dialog for every kind.
import { pickDocuments } from './documents'
import type { FileKind, Picker } from './types'

const ACCEPT: Record<FileKind, string[]> = {
  pdf: ['application/pdf'],
  deck: ['.pptx', '.ppsx', '.ppt', '.key'],
  image: ['image/*'],
  video: ['video/*'],
  bookmarks: ['text/html'],
}

export const picker: Picker = {
  pick: (kind, { multiple = false } = {}) => pickDocuments(ACCEPT[kind], multiple),
  onHandedOver: () => () => {},
  release: async (file) => URL.revokeObjectURL(file.uri),
  sweep: async () => {},
}
