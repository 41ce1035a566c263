// Importing files from the Editor, as a user does it.
import path from 'node:path'
import { expect, type Locator, type Page } from '@playwright/test'
import { addSlide, choose } from './deck'

export type FileItem = 'PDF' | 'Presentation file' | 'Image' | 'Video'

const EXTENSIONS: Record<FileItem, RegExp> = {
  PDF: /^pdf$/,
  'Presentation file': /^(pp[st][xm]?|pot[xm]?|key|odp)$/,
  Image: /^(png|jpe?g|gif|webp|avif|hei[cf]|bmp|tiff?|svg|ico)$/,
  Video: /^(mp4|m4v|mov|webm|mkv|avi|ogv|wmv|3gp|mpe?g)$/,
}

/** The row of the add menu that a file's name suggests. */
export function itemFor(file: string): FileItem | undefined {
  const extension = path.extname(file).slice(1).toLowerCase()
  return (Object.keys(EXTENSIONS) as FileItem[]).find((item) => EXTENSIONS[item].test(extension))
}

export const importJobs = (phone: Page): Locator => phone.getByTestId('import-job')
export const importMessages = (phone: Page): Locator => phone.getByTestId('import-message')

/** Answers the file dialog that `open` raises. */
export async function pickFiles(
  phone: Page,
  paths: string | string[],
  open: () => Promise<void>,
): Promise<void> {
  const [chooser] = await Promise.all([phone.waitForEvent('filechooser'), open()])
  await chooser.setFiles(paths)
  // The picker removes its input once it has handed the files over.
  await phone.waitForFunction((input) => !input.isConnected, chooser.element())
}

/** From the Editor: picks the files and returns at once. */
export async function startImport(
  phone: Page,
  paths: string | string[],
  item = itemFor([paths].flat()[0]!) ?? 'PDF',
): Promise<void> {
  await pickFiles(phone, paths, () => addSlide(phone, item))
}

/** Answers the open sheet with its default, and gives the error that it showed, if any. */
async function answerSheet(phone: Page, password?: string): Promise<string | undefined> {
  const sheet = phone.getByRole('dialog')
  const opened = (await sheet.elementHandle())!
  const field = sheet.getByLabel('Password', { exact: true })
  let refusal: string | undefined
  if ((await field.count()) === 0) await choose(phone, 'Import')
  else {
    if (password) {
      await field.fill(password)
      await choose(phone, 'Unlock')
      await expect(async () => {
        if (await opened.isVisible())
          await expect(sheet.getByRole('alert')).toBeVisible({ timeout: 100 })
      }).toPass()
    }
    if (await opened.isVisible()) {
      refusal = await sheet.getByRole(password ? 'alert' : 'heading').innerText()
      await choose(phone, 'Cancel')
    }
  }
  await opened.waitForElementState('hidden')
  return refusal
}

/** Takes each default offer until every import has ended. Gives what the app said, or null. */
export async function finishImports(phone: Page, password?: string): Promise<string | null> {
  const said: (string | undefined)[] = []
  for (;;) {
    await phone.waitForFunction(
      () =>
        document.querySelector('[role=dialog]') ||
        !document.querySelector('[data-testid=import-job]'),
      null,
      { polling: 50, timeout: 0 },
    )
    if (!(await phone.getByRole('dialog').isVisible())) break
    said.push(await answerSheet(phone, password))
  }
  said.push(...(await importMessages(phone).allInnerTexts()))
  return said.filter(Boolean).join('\n') || null
}

/** From the Editor: imports the files to the end. Gives the notice or error shown, or null. */
export async function importFile(
  phone: Page,
  paths: string | string[],
  { item, password }: { item?: FileItem; password?: string } = {},
): Promise<string | null> {
  await startImport(phone, paths, item)
  return finishImports(phone, password)
}
