import { File, Paths } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { fileAt, fileToWrite } from '@/platform/files'
import { printer } from '.'

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

test('pictures are embedded whole, with their type', async () => {
  await fileToWrite('files/a.png').write('png')
  await fileToWrite('files/a.jpg').write('jpg')
  expect(await printer.embed('files/a.png')).toBe(`data:image/png;base64,${btoa('png')}`)
  expect(await printer.embed('files/a.jpg')).toBe(`data:image/jpeg;base64,${btoa('jpg')}`)
})

test('a print has no margins, replaces the last one, and is shared as a PDF', async () => {
  const printed = new File(Paths.cache, 'print.pdf')
  printToFileAsync.mockImplementation(async ({ html }) => {
    await printed.write(html)
    return { uri: printed.uri }
  })
  await printer.print('first', { width: 960, height: 540 }, 'cache/export/Talk.pdf')
  await printer.print('second', { width: 960, height: 540 }, 'cache/export/Talk.pdf')
  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: 'second',
    width: 960,
    height: 540,
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
  })
  expect(await fileAt('cache/export/Talk.pdf').text()).toBe('second')
  expect(printed.exists).toBe(false)

  await printer.share('cache/export/Talk.pdf')
  expect(shareAsync).toHaveBeenCalledWith(
    fileAt('cache/export/Talk.pdf').uri,
    expect.objectContaining({ mimeType: 'application/pdf' }),
  )
})
