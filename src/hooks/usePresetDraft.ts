// A crop or highlight while it is being made or changed, and its way into the database.
import { useState } from 'react'
import { repository } from '@/data/repository'
import { PRESET_KIND_NAMES } from '@/lib/deck/words'
import { hasShape, lockFor, reshapeRect, type Lock } from '@/lib/input/rect-edit'
import { contentSize, liveContent } from '@/lib/show/layers'
import { DEFAULT_DIM } from '@/lib/show/tools'
import type { Presentation, Slide, ToolPreset } from '@/types/deck'
import type { Rect, Size } from '@/types/geometry'
import { useOutputAspect } from './useOutputAspect'

export interface PresetDraft {
  kind: ToolPreset['kind']
  name: string
  /** Null until one is drawn. */
  rect: Rect | null
  dimOpacity: number
  onEntry: boolean
  lock: Lock
  aspect: number
  source: Size
  changed: boolean
  /** What stopped the last save. */
  faults: { name?: string; rect?: string }
  setName(name: string): void
  setRect(rect: Rect): void
  setOnEntry(onEntry: boolean): void
  setLocked(locked: boolean): void
  /** False when something is missing. */
  save(): Promise<boolean>
}

function unusedName({ presets }: Slide, kind: ToolPreset['kind']): string {
  for (let number = 1; ; number++) {
    const name = `${PRESET_KIND_NAMES[kind]} ${number}`
    if (!presets.some((preset) => preset.name === name)) return name
  }
}

export function usePresetDraft(
  slide: Slide,
  deck: Presentation,
  kind: ToolPreset['kind'],
  saved: ToolPreset | undefined,
): PresetDraft {
  const aspect = useOutputAspect(deck.outputFormat)
  const source = contentSize(liveContent(slide), aspect)
  const shape = lockFor(aspect, source)
  const [first] = useState(() => ({
    name: saved?.name ?? unusedName(slide, kind),
    rect: saved?.rect ?? null,
    onEntry: saved?.id === slide.activePresetId,
  }))
  const [name, setName] = useState(first.name)
  const [rect, setRect] = useState(first.rect)
  const [onEntry, setOnEntry] = useState(first.onEntry)
  const [locked, setLocked] = useState(saved ? hasShape(saved.rect, shape) : kind === 'crop')
  const [tried, setTried] = useState(false)
  const dimOpacity = saved?.dimOpacity ?? DEFAULT_DIM
  const faults = {
    name: name.trim() ? undefined : 'Give it a name.',
    rect: rect ? undefined : 'Mark an area first: drag over the slide, or type its size.',
  }

  async function save(): Promise<boolean> {
    setTried(true)
    if (!rect || faults.name) return false
    await repository.transaction(async ({ presets, slides }) => {
      const preset = { id: saved?.id, slideId: slide.id, kind, name: name.trim(), rect, dimOpacity }
      const id = await presets.save(preset)
      if (onEntry !== first.onEntry) {
        await slides.update(slide.id, { activePresetId: onEntry ? id : null })
      }
    })
    return true
  }

  return {
    ...{ kind, name, rect, dimOpacity, onEntry, aspect, source },
    ...{ setName, setRect, setOnEntry, save },
    lock: locked ? shape : null,
    changed: name !== first.name || rect !== first.rect || onEntry !== first.onEntry,
    faults: tried ? faults : {},
    setLocked(isLocked) {
      setLocked(isLocked)
      if (isLocked && rect) setRect(reshapeRect(rect, shape))
    },
  }
}
