// What the user is told of slides that could not be exported as they are.
function slidesNamed(numbers: readonly number[]): string {
  return `${numbers.length === 1 ? 'slide' : 'slides'} ${numbers.join(', ')}`
}

export function exportCaveats({
  outdated,
  missing,
}: {
  outdated: number[]
  missing: number[]
}): string[] {
  const caveats = []
  if (outdated.length > 0) {
    caveats.push(
      `The PDF has the last snapshot of ${slidesNamed(outdated)}, which could not be reached.`,
    )
  }
  if (missing.length > 0) {
    caveats.push(`The PDF has a blank page for ${slidesNamed(missing)}, which could not be loaded.`)
  }
  return caveats
}
