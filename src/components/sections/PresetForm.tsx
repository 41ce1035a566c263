// The preset tool's screen once its slide is read: the stage, the settings, Save and Delete.
import { useState, type ReactElement } from 'react'
import { RectFields } from '@/components/features/preset/RectFields'
import { Action } from '@/components/primitives/Action'
import { ConfirmSheet } from '@/components/primitives/ConfirmSheet'
import { Field } from '@/components/primitives/Field'
import { Group } from '@/components/primitives/Group'
import { Screen } from '@/components/primitives/Screen'
import { SwitchRow } from '@/components/primitives/SwitchRow'
import { repository } from '@/data/repository'
import { useGuardedExit } from '@/hooks/useGuardedExit'
import { usePresetDraft } from '@/hooks/usePresetDraft'
import { LIMITS } from '@/lib/deck/limits'
import { PRESET_KIND_NAMES } from '@/lib/deck/words'
import { reportFailure } from '@/stores/toasts'
import type { Presentation, Slide, ToolPreset } from '@/types/deck'
import { PresetStage } from './PresetStage'

interface Props {
  slide: Slide
  deck: Presentation
  kind: ToolPreset['kind']
  presetId: string | undefined
}

export function PresetForm({ slide, deck, kind, presetId }: Props): ReactElement {
  const saved = slide.presets.find(({ id }) => id === presetId)
  const draft = usePresetDraft(slide, deck, kind, saved)
  const [asking, setAsking] = useState<'discard' | 'delete'>()
  const [saving, setSaving] = useState(false)
  const leave = useGuardedExit(draft.changed, () => setAsking('discard'))

  async function save(): Promise<void> {
    setSaving(true)
    const done = await draft.save().catch(reportFailure(`The ${kind} was not saved`))
    if (done) leave()
    else setSaving(false)
  }

  function remove({ id }: ToolPreset): void {
    repository.presets.remove(id).then(leave, reportFailure(`The ${kind} was not deleted`))
  }

  return (
    <Screen
      scroll
      figure={<PresetStage slide={slide} deck={deck} draft={draft} />}
      title={PRESET_KIND_NAMES[kind]}
      footer={<Action kind="filled" label="Save" disabled={saving} onPress={() => void save()} />}
    >
      <Field
        label="Name"
        value={draft.name}
        error={draft.faults.name}
        maxLength={LIMITS.presetNameLength}
        selectTextOnFocus
        onChangeText={draft.setName}
      />
      <Group>
        <SwitchRow
          label="Active on entry"
          icon="log-in"
          detail="On as soon as the slide is shown"
          value={draft.onEntry}
          onChange={draft.setOnEntry}
        />
        <SwitchRow
          label="Keep the output’s shape"
          icon="lock"
          value={draft.lock !== null}
          onChange={draft.setLocked}
        />
      </Group>
      <RectFields rect={draft.rect} lock={draft.lock} onChange={draft.setRect} />
      {saved && (
        <Action
          kind="danger"
          icon="trash-2"
          label={`Delete ${kind}`}
          onPress={() => setAsking('delete')}
        />
      )}

      {asking === 'discard' && (
        <ConfirmSheet
          title={saved ? 'Discard your changes?' : `Discard this ${kind}?`}
          confirmLabel="Discard"
          onConfirm={leave}
          onClose={() => setAsking(undefined)}
        />
      )}
      {asking === 'delete' && saved && (
        <ConfirmSheet
          title={`Delete “${saved.name}”?`}
          confirmLabel="Delete"
          onConfirm={() => remove(saved)}
          onClose={() => setAsking(undefined)}
        />
      )}
    </Screen>
  )
}
