// Images and videos of plain colours, made on the spot. Videos need ffmpeg.
import { execFileSync } from 'node:child_process'
import fs from 'node:fs'
import { PNG } from 'pngjs'

export type Colour = readonly [red: number, green: number, blue: number]

/** Writes a PNG whose colour at each point, given in fractions, is `colourAt`. Returns `file`. */
export function makeImage(
  file: string,
  colourAt: Colour | ((x: number, y: number) => Colour),
  { width = 640, height = 360 } = {},
): string {
  const png = new PNG({ width, height })
  for (let i = 0; i < width * height; i++) {
    const [x, y] = [(i % width) / width, Math.floor(i / width) / height]
    png.data.set([...(typeof colourAt === 'function' ? colourAt(x, y) : colourAt), 255], i * 4)
  }
  fs.writeFileSync(file, PNG.sync.write(png))
  return file
}

/** Writes a 16:9 WebM with a tone, which shows each colour for a second. Returns `file`. */
export function makeVideo(file: string, colours: readonly Colour[]): string {
  const [width, height] = [160, 90]
  const frames = colours.map((colour) => Buffer.alloc(width * height * 3, Buffer.from(colour)))
  const options = `-v error -y -f rawvideo -pix_fmt rgb24 -s ${width}x${height} -r 1 -i -
    -f lavfi -i sine=duration=${colours.length} -vf fps=10 -g 5 -threads 1 -deadline realtime -c:v libvpx -c:a libopus`
  execFileSync('ffmpeg', [...options.split(/\s+/), file], { input: Buffer.concat(frames) })
  return file
}

/** Writes `image` as a camera held upright saves it: a JPEG marked to be turned a quarter right. */
export function makeTurnedPhoto(file: string, image: string): string {
  const jpeg = execFileSync('ffmpeg', ['-v', 'error', '-i', image, '-f', 'mjpeg', '-'])
  const exif = 'ffe1 0022 457869660000 4d4d002a00000008 0001 0112 0003 00000001 00060000 00000000'
  const parts = [
    jpeg.subarray(0, 2),
    Buffer.from(exif.replaceAll(' ', ''), 'hex'),
    jpeg.subarray(2),
  ]
  fs.writeFileSync(file, Buffer.concat(parts))
  return file
}
