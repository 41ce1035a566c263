import { button, choose, createDeck, deckMenu, deckRow, goBack } from './driver/deck'
import { expect, test } from './fixtures'

test('check 1: a fresh install shows the empty Library and Create', async ({ app: { phone } }) => {
  await expect(phone.getByText('No presentations yet')).toBeVisible()
  await expect(button(phone, 'Create')).toBeVisible()
})

test('a deck is created, renamed, duplicated, and deleted after a question', async ({
  app: { phone },
}) => {
  const odd = `<b>Q3</b> '); DROP TABLE slides; -- 🎤`
  await createDeck(phone, '   ')
  await goBack(phone)
  await expect(deckRow(phone, 'Untitled presentation')).toContainText(/Opened .*0 slides/)

  await deckMenu(phone, 'Untitled presentation', 'Rename')
  const title = phone.getByRole('textbox', { name: 'Title' })
  await title.fill(' ')
  await title.press('Enter')
  await expect(phone.getByRole('alert')).toHaveText('Type a title.')
  await title.fill(odd)
  await title.press('Enter')

  await deckMenu(phone, odd, 'Duplicate')
  await expect(deckRow(phone, `${odd} copy`)).toBeVisible()
  await deckMenu(phone, odd, 'Delete')
  await choose(phone, 'Cancel')
  await deckMenu(phone, odd, 'Delete')
  await choose(phone, 'Delete presentation')
  await expect(phone.getByText('1 presentation', { exact: true })).toBeVisible()
  await expect(deckRow(phone, `${odd} copy`)).toBeVisible()
})

test('a sheet keeps the focus, closes on Esc and gives the focus back', async ({
  app: { phone },
}) => {
  await button(phone, 'Create').press('Enter')
  const title = phone.getByRole('textbox', { name: 'Title' })
  await expect(title).toBeFocused()
  for (const next of [button(phone, 'Create'), button(phone, 'Cancel'), title]) {
    await phone.keyboard.press('Tab')
    await expect(next).toBeFocused()
  }
  await phone.keyboard.press('Shift+Tab')
  await expect(button(phone, 'Cancel')).toBeFocused()
  await phone.keyboard.press('Escape')
  await expect(phone.getByRole('dialog')).toBeHidden()
  await expect(button(phone, 'Create')).toBeFocused()
  await expect(button(phone, 'Create')).toHaveCSS('outline-width', '2px')
})
