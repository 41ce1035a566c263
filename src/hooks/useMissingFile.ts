// Whether a stored file has gone, as after a partial restore from a backup.
import { useQuery } from '@tanstack/react-query'
import { files } from '@/platform/files'

export function useMissingFile(path: string | undefined): boolean {
  const { data: size } = useQuery({
    queryKey: ['file', path],
    queryFn: () => files.size(path!),
    enabled: path !== undefined,
    gcTime: 0,
  })
  return size === null
}
