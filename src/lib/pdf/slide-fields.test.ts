import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { pageFields, UNREAD, UNWRITTEN } from './slide-fields'

const read = (slide, details = {}, fileName = 'Talk.pdf') =>
  pageFields(slide, {
    fileName,
    pageNumber: 3,
    notesSide: 'none',
    details: { ...UNREAD, ...details },
  })
const fresh = (details) => read(UNWRITTEN, details).fields

test('a page without a title is named by its file and number, within the limit', () => {
  expect(fresh().title).toBe('Talk, page 3')
  expect(read(UNWRITTEN, {}, `${'x'.repeat(200)}.pdf`).fields.title).toMatch(/^x{111}…, page 3$/)
})

test('what is read takes the place of what was read before', () => {
  const { fields } = read(fresh({ title: 'Old', notes: 'old' }), { title: 'New', notes: 'new' })
  expect(fields).toMatchObject({ title: 'New', notes: 'new' })
})

test('what the user wrote stays, with the file’s new notes after it', () => {
  const edited = { ...fresh(), title: 'Mine', notes: 'mine' }
  const { fields } = read(edited, { title: 'Read', notes: 'read' })
  expect(fields).toMatchObject({ title: 'Mine', notes: 'mine\n\nread' })
})

test('notes stay when the file loses them, and stay deleted when it does not change', () => {
  const slide = fresh({ notes: 'old' })
  expect(read(slide).fields.notes).toBe('old')
  expect(read({ ...slide, notes: '' }, { notes: 'old' }).fields.notes).toBe('')
})

test('notes always fit, keep all of the user’s, say when the file’s were cut, and settle', async () => {
  const length = (most) => fc.oneof(fc.nat(3), fc.integer({ min: 9990, max: most }))
  await fc.assert(
    fc.property(length(10_000), length(10_010), (mine, theirs) => {
      const slide = { ...fresh(), notes: 'u'.repeat(mine) }
      const details = { notes: 'f'.repeat(theirs) }
      const { fields, cut } = read(slide, details)
      expect(fields.notes.length).toBeLessThanOrEqual(10_000)
      expect(fields.notes.startsWith(slide.notes)).toBe(true)
      expect(cut).toBe(!fields.notes.includes(details.notes))
      expect(read(fields, details).fields).toEqual(fields)
    }),
  )
})
