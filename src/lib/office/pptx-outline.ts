// Reads a PowerPoint file's slides from its XML: their order, titles, notes and which are hidden.
import { DomUtils, parseDocument } from 'htmlparser2'

export interface OutlineSlide {
  title: string
  notes: string
  hidden: boolean
}

/** Gives the text of a file in the archive, or null when it has none of that name. */
export type ReadPart = (path: string) => Promise<string | null>

type Parent = ReturnType<typeof parseDocument>
type Element = ReturnType<typeof DomUtils.findAll>[number]

/** A prefix is the writer's choice, so names are matched without it. */
const localName = (name: string): string => name.slice(name.indexOf(':') + 1)

const named = (parent: Parent | Element, ...names: string[]): Element[] =>
  DomUtils.findAll((element) => names.includes(localName(element.name)), parent.children)

async function readXml(read: ReadPart, path: string): Promise<Parent> {
  return parseDocument((await read(path)) ?? '', { xmlMode: true })
}

/** The parts that `path` refers to. */
async function relationsOf(
  read: ReadPart,
  path: string,
): Promise<{ id?: string; type?: string; path: string }[]> {
  const xml = await readXml(
    read,
    path.replace(/[^/]*$/, (name) => `_rels/${name}.rels`),
  )
  return named(xml, 'Relationship')
    .filter(({ attribs }) => attribs.TargetMode !== 'External')
    .map(({ attribs }) => ({
      id: attribs.Id,
      type: attribs.Type?.split('/').at(-1),
      path: new URL(attribs.Target ?? '', `file:///${path}`).pathname.slice(1),
    }))
}

function paragraphText(paragraph: Element): string {
  return named(paragraph, 't', 'br')
    .map((piece) => (localName(piece.name) === 'br' ? '\n' : DomUtils.textContent(piece)))
    .join('')
}

/** The text of the placeholders of these types. A notes page also has a date, number and footer. */
function placeholderText(xml: Parent, ...types: string[]): string {
  return named(xml, 'sp')
    .filter((shape) => types.includes(named(shape, 'ph')[0]?.attribs.type ?? ''))
    .flatMap((shape) => named(shape, 'p').map(paragraphText))
    .join('\n')
    .trim()
}

async function readSlide(read: ReadPart, path: string): Promise<OutlineSlide> {
  const xml = await readXml(read, path)
  const notes = (await relationsOf(read, path)).find(({ type }) => type === 'notesSlide')
  return {
    title: placeholderText(xml, 'title', 'ctrTitle').replace(/\s+/g, ' '),
    notes: notes ? placeholderText(await readXml(read, notes.path), 'body') : '',
    hidden: ['0', 'false'].includes(named(xml, 'sld')[0]?.attribs.show ?? ''),
  }
}

/** Every slide in show order. None when the archive is no PowerPoint file. */
export async function readOutline(read: ReadPart): Promise<OutlineSlide[]> {
  const main = (await relationsOf(read, '')).find(({ type }) => type === 'officeDocument')
  if (!main) return []
  const parts = new Map((await relationsOf(read, main.path)).map(({ id, path }) => [id, path]))
  const [list] = named(await readXml(read, main.path), 'sldIdLst')
  const slides: OutlineSlide[] = []
  for (const { attribs } of list ? named(list, 'sldId') : []) {
    const [, relation] = Object.entries(attribs).find(([name]) => name.endsWith(':id')) ?? []
    slides.push(await readSlide(read, parts.get(relation) ?? ''))
  }
  return slides
}
