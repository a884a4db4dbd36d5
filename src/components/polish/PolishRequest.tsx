import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';
import { Txt } from '@/components/common/Txt';
import { palette, space } from '@/constants/theme';
import { useGoBack } from '@/hooks/useGoBack';
import { usePolishRequest } from '@/hooks/usePolish';
import { useT } from '@/hooks/useT';
import { draftError } from '@/services/polish/requestPolish';
import { describeError, isAppError } from '@/utils/errors';
import { PolishFrame } from './PolishFrame';
import { SideBySide } from './SideBySide';

/** The screen until there is a result: waiting for one, or saying why there is none. */
export function PolishRequest({ jobId, draft }: { jobId: string; draft: string }) {
  const t = useT();
  const goBack = useGoBack();
  const { start, running, error } = usePolishRequest(jobId);
  const unsendable = draftError(draft);
  const problem = unsendable ?? error;

  const nextStep = unsendable ? (
    <Button label={t('polish.editText')} icon="create-outline" onPress={goBack} />
  ) : (
    <Button
      label={t(error ? 'common.retry' : 'polish.start')}
      icon="sparkles"
      busy={running}
      onPress={start}
    />
  );
  if (isAppError(unsendable, 'polish.errors.empty')) {
    return (
      <PolishFrame footer={nextStep}>
        <EmptyState icon="sparkles-outline" title={t('polish.purpose')} hint={t('polish.errors.empty')} />
      </PolishFrame>
    );
  }
  return (
    <PolishFrame footer={nextStep}>
      {problem && <Notice tone="amber" message={describeError(t, problem)} />}
      <SideBySide
        draft={<Txt>{draft}</Txt>}
        result={
          <View aria-live="polite" style={styles.waiting}>
            {running && <ActivityIndicator color={palette.steel} aria-hidden />}
            <Txt variant="detail" color={palette.muted} centered>
              {t(running ? 'polish.working' : 'polish.notYet')}
            </Txt>
          </View>
        }
      />
      <Notice tone="slate" icon="lock-closed" message={t('polish.privacy')} />
    </PolishFrame>
  );
}

const styles = StyleSheet.create({
  waiting: { gap: space.sm, paddingVertical: space.xl },
});
