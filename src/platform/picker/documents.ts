// The document picker, which every target has.
import { getDocumentAsync } from 'expo-document-picker'
import type { PickedFile } from '@/platform/files/types'

export async function pickDocuments(type: string[], multiple: boolean): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type, multiple, base64: false })
  return (assets ?? []).map(({ name, size = 0, mimeType, uri, file }) => ({
    name,
    size,
    mimeType: mimeType || null,
    uri,
    blob: file,
  }))
}
