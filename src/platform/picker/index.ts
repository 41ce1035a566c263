// A phone's pickers. Each leaves a copy of the chosen file in the app's folders.
import { Directory, File, Paths } from 'expo-file-system'
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker'
import { addEventListener, getLinkingURL } from 'expo-linking'
import type { PickedFile } from '@/platform/files/types'
import { pickDocuments } from './documents'
import type { Picker } from './types'

const MIME_TYPES = {
  pdf: ['application/pdf'],
  // Systems disagree on Keynote's type, and Android often knows none.
  deck: ['*/*'],
  bookmarks: ['text/html'],
}

/** Where the copies are. iOS puts a file that another app hands over in `Inbox`. */
const copyFolders = (): Directory[] => [
  new Directory(Paths.cache, 'DocumentPicker'),
  new Directory(Paths.cache, 'ImagePicker'),
  new Directory(Paths.document, 'Inbox'),
]

/** Names, since iOS spells the same folder with and without `/private`. */
const inUse = new Set<string>()
/** Read once, so that the file that started the app is offered once. */
let launchUrl: string | null | undefined

function hold(file: PickedFile): PickedFile {
  inUse.add(Paths.basename(file.uri))
  return file
}

function removeCopies(unwanted: (name: string) => boolean): void {
  const copies = copyFolders().flatMap((folder) => (folder.exists ? folder.list() : []))
  for (const copy of copies) if (unwanted(copy.name)) copy.delete()
}

async function pickMedia(kind: 'image' | 'video', multiple: boolean): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: kind === 'image' ? 'images' : 'videos',
    allowsMultipleSelection: multiple,
    orderedSelection: true,
    shouldDownloadFromNetwork: true,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  })
  return (assets ?? []).map(({ uri, fileName, fileSize, mimeType }) => ({
    name: fileName ?? Paths.basename(uri),
    size: fileSize ?? new File(uri).size,
    mimeType: mimeType ?? null,
    uri,
  }))
}

/** Android gives only an address, which holds the file's name or else a number. */
function handedOver(uri: string): PickedFile {
  const name = /[^/:]+\.pdf$/i.exec(Paths.basename(uri))?.[0] ?? 'Document.pdf'
  return hold({ name, size: 0, mimeType: 'application/pdf', uri })
}

export const picker: Picker = {
  async pick(kind, { multiple = false } = {}) {
    const picked = await (kind === 'image' || kind === 'video'
      ? pickMedia(kind, multiple)
      : pickDocuments(MIME_TYPES[kind], multiple))
    return picked.map(hold)
  },

  onHandedOver(listener) {
    function take(url: string | null): void {
      if (url && /^(file|content):/.test(url)) listener(handedOver(url))
    }
    if (launchUrl === undefined) take((launchUrl = getLinkingURL()))
    const subscription = addEventListener('url', ({ url }) => take(url))
    return () => subscription.remove()
  },

  async release({ uri }) {
    const name = Paths.basename(uri)
    inUse.delete(name)
    removeCopies((other) => other === name)
  },

  sweep: async () => removeCopies((name) => !inUse.has(name)),
}
