import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Loaded } from '@/components/common/Loaded';
import { Screen } from '@/components/common/Screen';
import { palette } from '@/constants/theme';
import { useJobId } from '@/hooks/useJob';
import { useJobPhotos, type JobPhotos } from '@/hooks/useJobPhotos';
import { useT } from '@/hooks/useT';
import { Stage } from './Stage';

interface WithJobPhotosProps {
  /** Of the screen that shows while loading, or after a failure. */
  title: string;
  children(job: JobPhotos): ReactNode;
}

/** For a screen that shows a job's photos on the dark ground, and so waits on it too. */
export function WithJobPhotos({ title, children }: WithJobPhotosProps) {
  const t = useT();
  const query = useJobPhotos(useJobId());
  if (query.data && !query.error) return children(query.data);
  return (
    <Screen title={title} scroll={!!query.error}>
      <Loaded
        query={query}
        skeleton={
          <Stage>
            {() => <ActivityIndicator aria-label={t('common.loading')} color={palette.onSolid} />}
          </Stage>
        }
      >
        {children}
      </Loaded>
    </Screen>
  );
}
