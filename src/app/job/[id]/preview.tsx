import { useState } from 'react';
import { CardSkeleton } from '@/components/common/CardSkeleton';
import { IconButton } from '@/components/common/IconButton';
import { Loaded } from '@/components/common/Loaded';
import { Screen } from '@/components/common/Screen';
import { ExportSheet } from '@/components/preview/ExportSheet';
import { GapNotes } from '@/components/preview/GapNotes';
import { LayoutPicker } from '@/components/preview/LayoutPicker';
import { PageList } from '@/components/preview/PageList';
import { SendBar } from '@/components/preview/SendBar';
import { TradeNameSheet } from '@/components/preview/TradeNameSheet';
import { UnreadablePhotos } from '@/components/storage/UnreadablePhotos';
import { useAction } from '@/hooks/useAction';
import { useJobId } from '@/hooks/useJob';
import { useJobPreview } from '@/hooks/useJobPreview';
import { useT } from '@/hooks/useT';
import { updateJob } from '@/services/jobs/updateJob';

export default function PreviewScreen() {
  const t = useT();
  const jobId = useJobId();
  const [sheet, setSheet] = useState<'exports' | 'tradeName' | null>(null);
  const query = useJobPreview(jobId, sheet === 'tradeName');
  const update = useAction(updateJob);
  const plan = query.isSuccess ? query.data.plan : undefined;
  const closeSheet = () => setSheet(null);
  return (
    <Screen
      scroll={false}
      title={t('preview.title')}
      subtitle={plan?.fileName}
      actions={
        <IconButton
          icon="ellipsis-horizontal"
          label={t('preview.exports.title')}
          onPress={() => setSheet('exports')}
        />
      }
      footer={
        plan && <SendBar plan={plan} jobIds={[jobId]} outdated={query.isFetching} onReplan={query.refetch} />
      }
    >
      <Loaded query={query} skeleton={<CardSkeleton padded />}>
        {(preview) => (
          <PageList plan={preview.plan}>
            <LayoutPicker value={preview.layout} onChange={(layout) => update.run(jobId, { layout })} />
            <UnreadablePhotos names={preview.plan.unreadablePhotos} />
            <GapNotes jobId={jobId} gaps={preview.gaps} onEnterTradeName={() => setSheet('tradeName')} />
          </PageList>
        )}
      </Loaded>
      {sheet === 'exports' && <ExportSheet jobId={jobId} onClose={closeSheet} />}
      {sheet === 'tradeName' && <TradeNameSheet onClose={closeSheet} />}
    </Screen>
  );
}
