// A phone's pickers. Each leaves a copy of the chosen file in the app's folders.
import { Directory, File, Paths } from 'expo-file-system'
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker'
import type { PickedFile } from '@/platform/files/types'
import { pickDocuments } from './documents'
import type { Picker } from './types'

const MIME_TYPES = {
  pdf: ['application/pdf'],
  // Systems disagree on Keynote's type, and Android often knows none.
  deck: ['*/*'],
  bookmarks: ['text/html'],
}

const PICKER_FOLDERS = ['DocumentPicker', 'ImagePicker']
/** iOS copies a file that another app hands over into `Inbox`. */
const COPY = new RegExp(`^file:.*/(${PICKER_FOLDERS.join('|')}|Inbox)/[^/]+$`)

let swept: Promise<unknown> | undefined

/** Removes the copies of a run that was killed before it released them. */
const sweep = (): Promise<unknown> =>
  Promise.allSettled(PICKER_FOLDERS.map(async (name) => new Directory(Paths.cache, name).delete()))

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

export const picker: Picker = {
  async pick(kind, { multiple = false } = {}) {
    await (swept ??= sweep())
    return kind === 'image' || kind === 'video'
      ? pickMedia(kind, multiple)
      : pickDocuments(MIME_TYPES[kind], multiple)
  },

  async release({ uri }) {
    if (COPY.test(uri)) new File(uri).delete()
  },
}
