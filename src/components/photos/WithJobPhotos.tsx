import type { ReactNode } from 'react';
import { Loaded } from '@/components/common/Loaded';
import { Screen } from '@/components/common/Screen';
import { useJobId } from '@/hooks/useJob';
import { useJobPhotos, type JobPhotos } from '@/hooks/useJobPhotos';

interface WithJobPhotosProps {
  /** Of the screen that shows while loading, or after a failure. */
  title: string;
  children(job: JobPhotos): ReactNode;
}

/** For a route whose whole screen, header and all, depends on the job's photos. */
export function WithJobPhotos({ title, children }: WithJobPhotosProps) {
  const query = useJobPhotos(useJobId());
  if (query.data && !query.error) return children(query.data);
  return (
    <Screen title={title}>
      <Loaded query={query}>{children}</Loaded>
    </Screen>
  );
}
