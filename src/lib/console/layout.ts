// Where each part of the presenter view goes, in points. The slide's view must keep its place in
// the React tree or its page reloads, so the parts are placed by number and not by nesting.
import { frameSize } from '@/lib/geometry/frame'
import { size, space } from '@/tokens/theme'
import type { Rect, Size } from '@/types/geometry'

const GAP = space.small
const HEADER = 52
const TOOLS = 52
const TRANSPORT = { least: 56, roomy: 76 }
const LEAST_NOTES = 2 * size.target
/** The strip of words above the next slide and the preview. */
export const CAPTION = 24
/** A screen lower than this cannot stack the slide, the notes and the controls. */
const LOW_HEIGHT = 540
const WIDE_WIDTH = 760

export interface ConsoleLayout {
  header: Rect
  stage: Rect
  next: Rect
  /** The Projector Preview's size when open, and where it starts. */
  preview: Rect
  /** The preview would cover the notes, so it starts collapsed. */
  cramped: boolean
  notes: Rect
  slideBar: Rect
  tools: Rect
  transport: Rect
}

type Rows<Name extends string> = Record<Name, number | 'rest'>

/** Stacks rows down a column. A row of no height takes no gap. */
function stack<Name extends string>(column: Rect, rows: Rows<Name>): Record<Name, Rect> {
  const entries = Object.entries(rows) as [Name, number | 'rest'][]
  const used = entries.reduce((sum, [, h]) => sum + (h === 'rest' || h === 0 ? 0 : h + GAP), 0)
  let y = column.y
  const placed = entries.map(([name, height]) => {
    const h = height === 'rest' ? Math.max(0, column.h - used) : height
    const row = { ...column, y, h }
    if (height !== 0) y += h + GAP
    return [name, row]
  })
  return Object.fromEntries(placed) as Record<Name, Rect>
}

function columns(area: Rect, leftWidth: number): [Rect, Rect] {
  const right = { ...area, x: area.x + leftWidth + GAP, w: area.w - leftWidth - GAP }
  return [{ ...area, w: leftWidth }, right]
}

/** The largest picture that fits in `box` under its caption. */
function tileIn(box: Size, aspect: number): Size {
  const picture = frameSize({ ...box, height: box.height - CAPTION }, aspect)
  return { ...picture, height: picture.height + CAPTION }
}

const halfTile = (width: number, aspect: number): Size =>
  tileIn({ width: (width - GAP) / 2, height: width * 0.4 + CAPTION }, aspect)

const atEndOf = (row: Rect, { width, height }: Size): Rect => ({
  x: row.x + row.w - width,
  y: row.y,
  w: width,
  h: height,
})

/** What is left of a row beside the preview. */
const beside = (row: Rect, preview: number): Rect => ({ ...row, w: row.w - preview - GAP })

function portrait(area: Rect, aspect: number, bar: number): ConsoleLayout {
  const half = halfTile(area.w, aspect)
  // On a tablet, tiles of their full height would leave the notes two lines.
  const tile = { ...half, height: Math.min(half.height, area.h * 0.18) }
  const stage = Math.min(area.w / aspect, area.h * 0.38)
  const room = area.h - HEADER - LEAST_NOTES - size.target - TOOLS - 6 * GAP
  const cramped = room < stage + tile.height + TRANSPORT.roomy
  const upNext = cramped ? size.target : tile.height
  const transport = cramped ? TRANSPORT.least : TRANSPORT.roomy
  const rows = stack(area, {
    header: HEADER,
    stage: Math.min(stage, room - upNext - transport),
    next: upNext,
    notes: 'rest',
    slideBar: bar,
    tools: TOOLS,
    transport,
  })
  const next = beside(rows.next, cramped ? size.target : tile.width)
  return { ...rows, next, cramped, preview: atEndOf(rows.next, tile) }
}

function landscape(area: Rect, aspect: number): ConsoleLayout {
  const stageHeight = area.h - size.target - TOOLS - 2 * GAP
  const [left, right] = columns(
    area,
    Math.min(area.w * 0.6, area.w - 288, stageHeight * Math.max(aspect, 1.4)),
  )
  const side = stack(right, {
    header: HEADER,
    next: size.target,
    notes: 'rest',
    transport: TRANSPORT.least,
  })
  return {
    ...stack(left, { stage: 'rest', slideBar: size.target, tools: TOOLS }),
    ...side,
    next: beside(side.next, size.target),
    cramped: true,
    preview: atEndOf(side.next, halfTile(right.w, aspect)),
  }
}

function wide(area: Rect, aspect: number, bar: number): ConsoleLayout {
  const tools = TOOLS + GAP
  const height = (area.h - HEADER - tools - TRANSPORT.roomy - 4 * GAP) / 2
  const tile = tileIn({ width: area.w * 0.38, height }, aspect)
  const [left, right] = columns(area, area.w - GAP - Math.max(320, tile.width))
  const side = stack(right, {
    header: HEADER,
    next: tile.height,
    preview: tile.height,
    tools,
    transport: 'rest',
  })
  const stage = Math.min(left.w / aspect, area.h * 0.64)
  return {
    ...stack(left, { stage, notes: 'rest', slideBar: bar }),
    ...side,
    cramped: false,
    preview: atEndOf(side.preview, { ...tile, width: right.w }),
  }
}

/** `safe` is the screen less its insets. Only the notes change with `hasSlideBar`. */
export function consoleLayout(safe: Rect, aspect: number, hasSlideBar: boolean): ConsoleLayout {
  const area = { x: safe.x + GAP, y: safe.y + GAP, w: safe.w - 2 * GAP, h: safe.h - 2 * GAP }
  const bar = hasSlideBar ? size.target : 0
  if (safe.h < LOW_HEIGHT && safe.w > LOW_HEIGHT) return landscape(area, aspect)
  const isWide = safe.w >= Math.max(WIDE_WIDTH, safe.h * 1.1)
  return isWide ? wide(area, aspect, bar) : portrait(area, aspect, bar)
}

/** The part of `box` that is left in sight above a keyboard whose top is at `y`. */
export function above(box: Rect, y: number): Rect {
  return { ...box, h: Math.max(size.target, Math.min(box.h, y - box.y)) }
}
