import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { layout } from '@/components/common/layout';
import { ListRow } from '@/components/common/ListRow';
import { Txt } from '@/components/common/Txt';
import { palette } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useAsk } from '@/hooks/useAsk';
import { useJob } from '@/hooks/useJob';
import { useLocale } from '@/hooks/useLocale';
import { useT } from '@/hooks/useT';
import { placeOf } from '@/report/jobLabels';
import type { HeldShot } from '@/services/photos/heldShots';
import { discardShot } from '@/services/photos/inbox';
import { saveShotFile } from '@/services/photos/settleHeldShots';
import { formatDateTime } from '@/utils/dates';
import { describeError } from '@/utils/errors';

export function HeldShotCard({ shot: { id, jobId = '', takenAt, error } }: { shot: HeldShot }) {
  const t = useT();
  const ask = useAsk();
  const locale = useLocale();
  const { data: job } = useJob(jobId);
  const saving = useAction(saveShotFile);
  const discarding = useAction(async (services) => {
    const question = { title: t('storage.held.question'), message: t('storage.held.questionHint') };
    if (await ask({ ...question, confirm: t('common.delete'), destructive: true }))
      await discardShot(services, id);
  });
  return (
    <Card>
      <ListRow
        icon="image-outline"
        tone="amber"
        title={takenAt ? formatDateTime(takenAt, locale) : t('storage.held.undated')}
        detail={job && placeOf(job, locale)}
      />
      <Txt variant="detail" color={palette.mutedInk}>
        {describeError(t, error)}
      </Txt>
      <View style={layout.wrap}>
        <Button
          variant="tinted"
          icon="share-outline"
          label={t('storage.held.save')}
          style={styles.action}
          // The share sheet may never answer, so the button doesn't wait for it.
          onPress={() => void saving.run(id)}
        />
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('common.delete')}
          style={styles.action}
          onPress={() => discarding.run()}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexShrink: 1 },
});
