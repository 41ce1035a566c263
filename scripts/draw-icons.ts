// `npm run icons`: draws the phone, splash and desktop icons from the mark.
import fs from 'node:fs'
import path from 'node:path'
import { PNG } from 'pngjs'
import { MARK_GRID, MARK_SHAPES, MARK_TILE, type MarkShape } from '../src/tokens/mark'

/** `margin` is around the mark, in its units. Phones round the corners of an icon themselves. */
const ICONS = [
  { file: 'assets/icon.png', side: 1024, margin: 2, square: true },
  // Android keeps only the middle 61% of an adaptive icon under every mask.
  { file: 'assets/adaptive-icon.png', side: 1024, margin: 8, square: true },
  { file: 'assets/splash.png', side: 512, margin: 0, square: false },
  { file: 'public/icon.png', side: 128, margin: 0, square: false },
]

/** From a point to the edge of a rounded box; negative inside it. */
function distance({ x, y, width, height, corner }: MarkShape, px: number, py: number): number {
  const dx = Math.abs(px - x - width / 2) - width / 2 + corner
  const dy = Math.abs(py - y - height / 2) - height / 2 + corner
  return Math.hypot(Math.max(dx, 0), Math.max(dy, 0)) + Math.min(Math.max(dx, dy), 0) - corner
}

const channels = (hex: string): number[] => [...Buffer.from(hex.slice(1), 'hex')]

for (const { file, side, margin, square } of ICONS) {
  const png = new PNG({ width: side, height: side })
  const unit = side / (MARK_GRID + 2 * margin)
  for (let pixel = 0; pixel < side * side; pixel++) {
    const x = ((pixel % side) + 0.5) / unit - margin
    const y = (Math.floor(pixel / side) + 0.5) / unit - margin
    const cover = (shape: MarkShape): number =>
      Math.min(1, Math.max(0, 0.5 - distance(shape, x, y) * unit))
    const colour = MARK_SHAPES.reduce(
      (under, shape) =>
        channels(shape.color).map((over, i) => under[i]! + (over - under[i]!) * cover(shape)),
      channels(MARK_TILE.color),
    )
    png.data.set([...colour, square ? 255 : 255 * cover(MARK_TILE)].map(Math.round), pixel * 4)
  }
  // The App Store refuses an icon that has an alpha channel.
  fs.writeFileSync(
    path.join(__dirname, '..', file),
    PNG.sync.write(png, { colorType: square ? 2 : 6 }),
  )
}
