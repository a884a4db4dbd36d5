import { router } from 'expo-router';
import { useT } from '@/hooks/useT';
import { describeError, isAppError } from '@/utils/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): unknown }) {
  const t = useT();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="red"
      title={t('common.cannotShow')}
      hint={describeError(t, error, 'common.cannotShowHint')}
    >
      {isAppError(error, 'common.errors.jobGone') ? (
        <Button label={t('common.toJobs')} variant="tinted" onPress={() => router.dismissTo('/')} />
      ) : (
        <Button label={t('common.retry')} icon="refresh" variant="tinted" onPress={onRetry} />
      )}
    </EmptyState>
  );
}
