// Walks a fresh install through every screen outside a show, with awkward titles.
import { expect, type Page } from '@playwright/test'
import { chooseBookmarksFile } from './bookmarks'
import { addSlide, button, choose, createDeck, deckRow, goBack, openSlide } from './deck'
import { importFile } from './import'
import { makeVideo } from './make-media'
import { makePdf, temporaryFile } from './make-pdf'
import { addPreset } from './presets'
import { addressField, browseTo } from './web'

const LONG =
  'Quarterly review of everything that happened in every region, Donaudampfschifffahrtsgesellschaft included'
export const RIGHT_TO_LEFT = 'عرض تقديمي عن نتائج الربع الثالث لعام 2027 في جميع المناطق!'

/** `url` is a page to make a slide of. `stop` is called with the name of each state reached. */
export async function tour(
  phone: Page,
  url: string,
  stop: (name: string) => Promise<void>,
): Promise<void> {
  const tab = (name: string): Promise<void> => phone.getByRole('tab', { name }).click()
  async function sheet(opener: string, name: string): Promise<void> {
    await button(phone, opener).click()
    await expect(phone.getByRole('dialog')).toBeVisible()
    await stop(name)
    await choose(phone, 'Cancel')
    await expect(phone.getByRole('dialog')).toBeHidden()
  }
  async function screen(name: string, sign: string): Promise<void> {
    await expect(phone.getByText(sign).filter({ visible: true }).first()).toBeVisible()
    await stop(name)
  }

  await screen('empty Library', 'No presentations yet')
  await sheet('Create', 'new presentation')
  await tab('Devices')
  await screen('Devices', 'Keyboard')
  await tab('Bookmarks')
  await screen('empty Bookmarks', 'No bookmarks yet')
  const links = `<dl><dt><h3>${LONG}</h3><dl><dt><a href="${url}">${RIGHT_TO_LEFT}</a><dt><a href="${url}/${'long/'.repeat(30)}">${LONG}</a></dl></dl>`
  await chooseBookmarksFile(phone, temporaryFile('bookmarks.html', links))
  await screen('Import Bookmarks', 'Import 2 bookmarks')
  await button(phone, 'Import 2 bookmarks').click()
  await button(phone, 'Dismiss').click()
  await screen('Bookmarks', 'Your bookmarks')

  await tab('Library')
  await createDeck(phone, RIGHT_TO_LEFT)
  await stop('empty Editor')
  await goBack(phone)
  await createDeck(phone, LONG)
  await sheet('Add slide', 'add menu')
  await addSlide(phone, 'Web page')
  await browseTo(phone, url)
  await stop('Browser')
  await button(phone, 'Use as slide').click()
  await expect(addressField(phone)).toBeHidden()
  await importFile(phone, makeVideo(temporaryFile('Opening film.webm', ''), [[20, 60, 120]]))
  await importFile(phone, await makePdf(3))
  await importFile(phone, temporaryFile('broken.pdf', '%PDF-1.7 and nothing more'))
  await stop('Editor with a failed import')
  await button(phone, 'Dismiss').click()
  await sheet('Options for slide 2', 'slide menu')

  await openSlide(phone, 1)
  await addPreset(phone, {
    kind: 'crop',
    name: LONG.slice(0, 40),
    rect: { x: 0, y: 0, w: 0.5, h: 0.5 },
    onEntry: true,
  })
  await phone.getByRole('textbox', { name: 'Notes' }).fill(`${RIGHT_TO_LEFT}\n${LONG}`)
  await stop('web slide')
  await button(phone, 'Next slide').click()
  await screen('video slide', 'Autoplay')
  await sheet('Delete slide', 'delete question')
  await button(phone, 'Next slide').click()
  await screen('PDF slide', 'Slide 3 of 5')
  await button(phone, 'Add highlight').click()
  await screen('Highlight tool', 'Active on entry')
  await goBack(phone)
  await goBack(phone)
  await stop('Editor')

  for (const [opener, sign] of [
    ['Output format', 'Screen shape'],
    ['Export PDF', 'Include notes'],
  ] as const) {
    await button(phone, opener).click()
    await screen(opener, sign)
    await goBack(phone)
  }
  await goBack(phone)
  await expect(deckRow(phone, LONG)).toContainText('5 slides')
  await stop('Library')
}
