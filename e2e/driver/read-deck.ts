// Reads a whole deck off the Editor and Slide Detail. The stepping is done inside the page, for speed.
import type { Page } from '@playwright/test'
import { SLIDE_TYPE_NAMES } from '../../src/lib/deck/words'
import { goBack, openSlide, revealSlide, slideCount } from './deck'

export interface ListedSlide {
  type: string
  title: string
  notes: string
}

/** By the badge on each row, which is its last word. */
async function readTypes(phone: Page, count: number): Promise<string[]> {
  const types: string[] = []
  while (types.length < count) {
    await revealSlide(phone, types.length + 1)
    const rows = await phone
      .getByRole('button', { name: /^Slide \d+: / })
      .evaluateAll((all) => all.map((row) => [row.ariaLabel!, row.textContent] as const))
    for (const [label, text] of rows) {
      const words = text.replace(/\p{Co}/gu, '')
      const [type] = Object.entries(SLIDE_TYPE_NAMES).find(([, name]) => words.endsWith(name)) ?? []
      if (type && label.startsWith(`Slide ${types.length + 1}: `)) types.push(type)
    }
  }
  return types
}

async function readTexts(phone: Page, count: number): Promise<Omit<ListedSlide, 'type'>[]> {
  await openSlide(phone, 1)
  const texts = await phone.evaluate(async (total) => {
    const read = []
    for (let number = 1; number <= total; number++) {
      const deadline = Date.now() + 30_000
      for (;;) {
        const pager = document.querySelector<HTMLElement>('[aria-label="Next slide"]')
        const title = document.querySelector<HTMLInputElement>('input[aria-label="Title"]')
        const notes = document.querySelector<HTMLTextAreaElement>('textarea[aria-label="Notes"]')
        if (title && notes && pager?.parentElement?.textContent.includes(`Slide ${number} of`)) {
          read.push({ title: title.value, notes: notes.value })
          pager.click()
          break
        }
        if (Date.now() > deadline) throw new Error(`Slide ${number} did not open.`)
        await new Promise((resolve) => setTimeout(resolve))
      }
    }
    return read
  }, count)
  await goBack(phone)
  return texts
}

/** From the Editor, and back to it. */
export async function readDeck(phone: Page): Promise<ListedSlide[]> {
  const count = await slideCount(phone)
  if (count === 0) return []
  const types = await readTypes(phone, count)
  return (await readTexts(phone, count)).map((text, index) => ({ type: types[index]!, ...text }))
}
