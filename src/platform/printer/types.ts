import type { Size } from '@/types/geometry'

/** Makes a PDF of HTML and hands it to the user. Paths are in app storage. */
export interface Printer {
  /** How many pixels of pictures one document may hold. */
  pixelBudget: number
  /** The address by which the HTML can show a picture. */
  embed(file: string): Promise<string>
  /** `page` is in points. */
  print(html: string, page: Size, target: string): Promise<void>
  /** Opens the share sheet on a phone, and saves the file on the desktop. */
  share(file: string): Promise<void>
}
