// A film for pages to play: thirty seconds of red, then five of blue.
import fs from 'node:fs'
import { test } from '@playwright/test'
import { makeVideo } from './make-media'
import { COLOURS } from './output'
import type { Handler } from './site'

export const FILM_TYPE = 'video/webm; codecs="vp8, opus"'

const CLUSTER = Buffer.from('1f43b675', 'hex')

export function filmBytes(): Buffer {
  const scenes = Array.from({ length: 35 }, (_, second) =>
    second < 30 ? COLOURS.red : COLOURS.blue,
  )
  fs.mkdirSync(test.info().outputDir, { recursive: true })
  return fs.readFileSync(makeVideo(test.info().outputPath('film.webm'), scenes))
}

/** The film's header and then its clusters, as a streaming player fetches them. */
export function filmSegments(): Buffer[] {
  const bytes = filmBytes()
  const starts = [0]
  for (let at = 0; (at = bytes.indexOf(CLUSTER, at + 1)) > 0;) starts.push(at)
  return starts.map((start, index) => bytes.subarray(start, starts[index + 1]))
}

/** It answers ranges, without which no player seeks. */
export function film(): Handler {
  const bytes = filmBytes()
  return ({ headers: { range } }, response) => {
    const from = Number(/\d+/.exec(range ?? '')?.[0] ?? 0)
    const part = range && { 'content-range': `bytes ${from}-${bytes.length - 1}/${bytes.length}` }
    response.writeHead(range ? 206 : 200, { 'content-type': 'video/webm', ...part })
    response.end(bytes.subarray(from))
  }
}
