// Views beside one another in a show: none may disturb another, or the show.
import { createDeck } from './driver/deck'
import { colourOn, plugDisplay } from './driver/output'
import { position, present } from './driver/show'
import { addWebSlide, clickInView } from './driver/web'
import { expect, test } from './fixtures'

const frameAt = async (window, path) => {
  const find = () => window.frames().find((frame) => frame.url().endsWith(path))
  await expect.poll(() => !!find()).toBe(true)
  await find().waitForLoadState()
  return find()
}

test('a waiting slide takes no focus and moves no other; a question does not hold Next', async ({
  app: { phone },
  serve,
}) => {
  const site = await serve({
    '/one': `<body style="background: lime"><input style="margin: 100px; font-size: 60px">
      <button style="font-size: 60px" onclick="document.title = confirm('Sure?')">Ask</button>`,
    '/two':
      '<body style="background: blue"><style>::backdrop { background: none }</style><label>Name <input autofocus></label><dialog><input></dialog>',
  })
  await createDeck(phone)
  await addWebSlide(phone, `${site.url}/one`)
  await addWebSlide(phone, `${site.url}/two`)
  await present(phone)
  const output = await plugDisplay(phone)
  await expect.poll(() => colourOn(output, 0.9, 0.9)).toBe('lime')
  const [one, two] = [await frameAt(phone, '/one'), await frameAt(phone, '/two')]
  const view = phone.locator('iframe[tabindex="0"]')

  await clickInView(view, one.locator('input'))
  await one.evaluate(() => history.pushState(null, '', '/one?deeper'))
  const thefts = [
    "document.querySelector('input').focus()",
    "document.querySelector('input').select()",
    "document.querySelector('label').click()",
    "document.querySelector('dialog').showModal()",
    'history.back()',
  ]
  for (const theft of thefts) {
    expect(await two.evaluate(`${theft}; document.hasFocus()`), theft).toBe(false)
    await phone.keyboard.type('a')
  }
  await expect(one.locator('input')).toHaveValue('a'.repeat(thefts.length))
  expect(one.url()).toContain('?deeper')

  const asking = clickInView(view, one.getByText('Ask'))
  await expect(phone.getByRole('dialog')).toContainText('Sure?')
  await phone.keyboard.press('PageDown')
  await expect(position(phone)).toHaveText('2 / 2')
  await expect(phone.getByRole('dialog')).toBeHidden()
  await asking
  await expect.poll(() => colourOn(output, 0.9, 0.9)).toBe('blue')
  expect(await one.title()).toBe('false')

  const replica = output.frames().find((frame) => frame.url().startsWith('data:'))
  const reach = await replica.evaluate(() => {
    const attempts = [() => parent.document, () => localStorage, () => chrome.runtime.id]
    return attempts.filter((attempt) => {
      try {
        return attempt()
      } catch {
        return false
      }
    }).length
  })
  expect(reach).toBe(0)
})
