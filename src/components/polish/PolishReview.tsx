import { View } from 'react-native';
import { toast } from 'sonner-native';
import { Button } from '@/components/common/Button';
import { layout } from '@/components/common/layout';
import { Notice } from '@/components/common/Notice';
import { Txt } from '@/components/common/Txt';
import { palette } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useGoBack } from '@/hooks/useGoBack';
import { useT } from '@/hooks/useT';
import { markChanges } from '@/services/polish/changes';
import { acceptPolish, discardPolish } from '@/services/polish/storedPolish';
import { FactNotice } from './FactNotice';
import { MarkedText } from './MarkedText';
import { PolishFrame } from './PolishFrame';
import { SideBySide } from './SideBySide';

interface PolishReviewProps {
  jobId: string;
  /** The job's text now, which may have been edited since `draft` was sent. */
  currentText: string;
  draft: string;
  result: string;
}

export function PolishReview({ jobId, currentText, draft, result }: PolishReviewProps) {
  const t = useT();
  const goBack = useGoBack();
  const changes = markChanges(draft, result);
  const decide = useAction(async (services, accepted: boolean) => {
    await (accepted ? acceptPolish : discardPolish)(services, jobId);
    if (accepted) toast.success(t('polish.accepted'));
    goBack();
  });

  const choices = (
    <View style={layout.row}>
      <Button
        label={t('polish.discard')}
        variant="neutral"
        disabled={decide.busy}
        style={layout.fill}
        onPress={() => decide.run(false)}
      />
      <Button
        label={t('polish.accept')}
        disabled={decide.busy}
        style={layout.fill}
        onPress={() => decide.run(true)}
      />
    </View>
  );
  return (
    <PolishFrame footer={choices}>
      {currentText !== draft && currentText !== result && (
        <Notice tone="amber" message={t('polish.editedSince')} />
      )}
      <FactNotice draft={draft} result={result} />
      <SideBySide
        draft={<MarkedText spans={changes.draft} change="removed" />}
        result={<MarkedText spans={changes.result} change="added" />}
      />
      <Txt variant="detail" color={palette.muted}>
        {t('polish.legend')}
      </Txt>
    </PolishFrame>
  );
}
