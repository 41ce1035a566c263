// Printing and sharing on a phone.
import { File } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { fileAt, fileToWrite } from '@/platform/files'
import type { Printer } from './types'

export const printer: Printer = {
  // The document is one string in memory: this is 100 full HD pictures, or about 30 MB.
  pixelBudget: 100 * 1920 * 1080,

  // iOS prints no picture from a file's address.
  async embed(file) {
    return `data:image/${file.endsWith('.png') ? 'png' : 'jpeg'};base64,${await fileAt(file).base64()}`
  },

  async print(html, page, target) {
    const margins = { top: 0, right: 0, bottom: 0, left: 0 }
    const { uri } = await printToFileAsync({ html, ...page, margins })
    await new File(uri).move(fileToWrite(target), { overwrite: true })
  },

  share: (file) =>
    shareAsync(fileAt(file).uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
}
