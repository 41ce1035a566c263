// PowerPoint files of plain slides, made on the spot.
import { escapeUTF8 } from 'entities'
import { strToU8, zipSync } from 'fflate'

export interface PptxSlide {
  title?: string
  notes?: string
  /** The background, as six hex digits. */
  colour?: string
  hidden?: boolean
}

const SCHEMAS = 'http://schemas.openxmlformats.org'
const RELATION = `${SCHEMAS}/officeDocument/2006/relationships`
const NAMESPACES = `xmlns:a="${SCHEMAS}/drawingml/2006/main" xmlns:r="${RELATION}" xmlns:p="${SCHEMAS}/presentationml/2006/main"`

function relations(type: string, targets: string[]): string {
  const rows = targets.map(
    (target, i) => `<Relationship Id="rId${i}" Type="${RELATION}/${type}" Target="${target}"/>`,
  )
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${rows.join('')}</Relationships>`
}

function placeholder(type: string, text: string): string {
  const lines = text
    .split('\n')
    .map((line) => `<a:p><a:r><a:t>${escapeUTF8(line)}</a:t></a:r></a:p>`)
  return `<p:sp><p:nvSpPr><p:cNvPr id="2" name="${type}"/><p:cNvSpPr/><p:nvPr><p:ph type="${type}"/></p:nvPr></p:nvSpPr>
    <p:spPr><a:xfrm><a:off x="0" y="0"/><a:ext cx="9000000" cy="900000"/></a:xfrm></p:spPr>
    <p:txBody><a:bodyPr/>${lines.join('')}</p:txBody></p:sp>`
}

/** The archive's files by name. Every slide has a transition, and its parts are numbered backwards. */
export function pptxParts(slides: readonly PptxSlide[]): Record<string, string> {
  const names = slides.map((_, i) => `slide${slides.length - i}.xml`)
  const parts: Record<string, string> = {
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types"><Default Extension="xml" ContentType="application/xml"/></Types>`,
    '_rels/.rels': relations('officeDocument', ['ppt/presentation.xml']),
    'ppt/_rels/presentation.xml.rels': relations(
      'slide',
      names.map((name) => `slides/${name}`),
    ),
    'ppt/presentation.xml': `<p:presentation ${NAMESPACES}><p:sldIdLst>
      ${names.map((_, i) => `<p:sldId id="${256 + i}" r:id="rId${i}"/>`).join('')}
      </p:sldIdLst><p:sldSz cx="12192000" cy="6858000"/></p:presentation>`,
  }
  slides.forEach(({ title = '', notes = '', colour = 'FFFFFF', hidden }, i) => {
    parts[`ppt/slides/${names[i]}`] = `<p:sld ${NAMESPACES} show="${hidden ? 0 : 1}"><p:cSld>
      <p:bg><p:bgPr><a:solidFill><a:srgbClr val="${colour}"/></a:solidFill></p:bgPr></p:bg>
      <p:spTree>${placeholder('title', title)}</p:spTree></p:cSld><p:transition><p:fade/></p:transition></p:sld>`
    parts[`ppt/slides/_rels/${names[i]}.rels`] = relations('notesSlide', [
      `../notesSlides/${names[i]}`,
    ])
    parts[`ppt/notesSlides/${names[i]}`] = `<p:notes ${NAMESPACES}><p:cSld><p:spTree>
      ${placeholder('body', notes)}${placeholder('sldNum', String(i + 1))}</p:spTree></p:cSld></p:notes>`
  })
  return parts
}

export function zipOf(parts: Record<string, string | Uint8Array>): Uint8Array {
  const bytes = Object.entries(parts).map(([name, part]) => [
    name,
    typeof part === 'string' ? strToU8(part) : part,
  ])
  return zipSync(Object.fromEntries(bytes))
}
