// Pictures on a phone. The system's decoders scale down as they read, so memory stays bounded.
import { File } from 'expo-file-system'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { createVideoPlayer, type VideoPlayer } from 'expo-video'
import { Image } from 'react-native'
import { JPEG_QUALITY } from '@/lib/pictures/plan'
import { fileAt, fileToWrite } from '@/platform/files'
import type { Size } from '@/types/geometry'
import { pixelBox } from './pixel-box'
import type { Media, PictureCopy } from './types'

type Source = Parameters<typeof ImageManipulator.manipulate>[0]

async function save(source: Source, { target, maxSide, region }: PictureCopy): Promise<Size> {
  const context = ImageManipulator.manipulate(source, { maxWidth: maxSide, maxHeight: maxSide })
  const held: { release(): void }[] = [context]
  try {
    let image = await context.renderAsync()
    held.push(image)
    if (region) {
      const { x, y, width, height } = pixelBox(image, region)
      image = await context.crop({ originX: x, originY: y, width, height }).renderAsync()
      held.push(image)
    }
    const format = target.endsWith('.png') ? SaveFormat.PNG : SaveFormat.JPEG
    const { uri, width, height } = await image.saveAsync({ format, compress: JPEG_QUALITY })
    await new File(uri).move(fileToWrite(target), { overwrite: true })
    return { width, height }
  } finally {
    for (const object of held) object.release()
  }
}

function untilLoaded(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const check = (): void => {
      if (player.status === 'readyToPlay') resolve()
      if (player.status === 'error') reject(new Error('The video did not load'))
    }
    player.addListener('statusChange', check)
    check()
  })
}

export const media: Media = {
  measureImage: (file) => Image.getSize(fileAt(file).uri),
  copyImage: (file, copy) => save(fileAt(file).uri, copy),

  async copyFirstFrame(file, copy) {
    const player = createVideoPlayer(fileAt(file).uri)
    try {
      await untilLoaded(player)
      const [frame] = await player.generateThumbnailsAsync([0])
      if (!frame) throw new Error('The video has no picture')
      return await save(frame, copy).finally(() => frame.release())
    } finally {
      player.release()
    }
  },
}
