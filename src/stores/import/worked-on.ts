// Slides that the user has worked on are no longer an import's to take back.
import { repository } from '@/data/repository'
import { isEdited } from '@/lib/pdf/slide-fields'

export async function areWorkedOn(slideIds: readonly string[]): Promise<boolean> {
  const slides = await repository.slides.getMany(slideIds)
  return slides.some((slide) => slide.presets.length > 0 || (slide.pdf && isEdited(slide)))
}
