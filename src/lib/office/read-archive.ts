// Finds what a PowerPoint or Keynote archive holds, reading only the parts that tell.
import {
  Reader,
  TextWriter,
  Uint8ArrayWriter,
  ZipReader,
} from '@zip.js/zip.js/lib/zip-core-native.js'
import { ARCHIVE_LIMITS, type DeckContents } from './contract'
import { readOutline } from './pptx-outline'

type ReadRange = (offset: number, length: number) => Promise<Uint8Array>

const BLOCK_BYTES = 256 * 1024

/** Each part takes several small reads, and each read crosses to the app, so blocks are kept. */
class BlockReader extends Reader<null> {
  private readonly blocks = new Map<number, Promise<Uint8Array>>()

  constructor(
    override size: number,
    private readonly read: ReadRange,
  ) {
    super(null)
  }

  override async readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    const start = offset - (offset % BLOCK_BYTES)
    if (offset + length > start + BLOCK_BYTES) return this.read(offset, length)
    const block =
      this.blocks.get(start) ?? this.read(start, Math.min(BLOCK_BYTES, this.size - start))
    this.blocks.set(start, block)
    return (await block).slice(offset - start, offset - start + length)
  }
}

/** The library stops at a part that unpacks past the size that the archive states for it. */
export async function readArchive(size: number, read: ReadRange): Promise<DeckContents> {
  const archive = new ZipReader(new BlockReader(size, read), { useWebWorkers: false })
  const entries = await archive.getEntries()
  const unpacked = entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0)
  if (unpacked > ARCHIVE_LIMITS.unpackedBytes || entries.length > ARCHIVE_LIMITS.entries) {
    return { kind: 'tooLarge' }
  }

  const parts = entries.filter((entry) => !entry.directory)
  const preview = parts.find(({ filename }) =>
    /^([^/]+\/)?QuickLook\/Preview\.pdf$/i.test(filename),
  )
  if (preview) return { kind: 'preview', pdf: await preview.getData(new Uint8ArrayWriter()) }

  const byName = new Map(parts.map((part) => [part.filename.toLowerCase(), part]))
  const slides = await readOutline(
    async (path) => byName.get(path.toLowerCase())?.getData(new TextWriter()) ?? null,
  )
  return slides.length > 0 ? { kind: 'pptx', slides } : { kind: 'unknown' }
}
