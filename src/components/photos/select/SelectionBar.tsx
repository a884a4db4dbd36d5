import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { space } from '@/constants/theme';
import type { JobPhotos } from '@/hooks/useJobPhotos';
import { usePhotoActions } from '@/hooks/usePhotoActions';
import { useT } from '@/hooks/useT';
import { canPair, photosInPhase } from '@/report/photoPairs';
import type { Photo } from '@/types/photo';
import { AreaSheet } from '../AreaSheet';
import { SectionChips } from '../SectionChips';
import { CaptionSheet } from './CaptionSheet';

interface SelectionBarProps {
  job: JobPhotos;
  chosen: Photo[];
  /** The chosen photos have been dealt with. */
  onDone(): void;
}

export function SelectionBar({ job, chosen, onDone }: SelectionBarProps) {
  const t = useT();
  const actions = usePhotoActions(job.jobId);
  const [sheet, setSheet] = useState<'section' | 'area' | 'caption' | null>(null);

  const ids = chosen.map(({ id }) => id);
  const allLeftOut = chosen.length > 0 && chosen.every((photo) => photo.excluded);
  const [before] = photosInPhase(job, chosen, 'before');
  const [after] = photosInPhase(job, chosen, 'after');
  const shared = (field: 'section' | 'area' | 'caption') =>
    new Set(chosen.map((photo) => photo[field])).size === 1 ? chosen[0]?.[field] : undefined;

  const close = () => setSheet(null);
  const finish = async (work: Promise<unknown> | true) => {
    close();
    if (await work) onDone();
  };
  const pair =
    chosen.length === 2 && before && after ? () => finish(actions.pair(before.id, after.id)) : undefined;
  const tool = { stacked: true, variant: 'neutral', disabled: ids.length === 0, style: styles.tool } as const;

  return (
    <View style={styles.tools}>
      <Button
        {...tool}
        icon="swap-horizontal"
        label={t('photos.selecting.move')}
        onPress={() => setSheet('section')}
      />
      <Button {...tool} icon="location-outline" label={t('photos.area')} onPress={() => setSheet('area')} />
      <Button
        {...tool}
        icon="create-outline"
        label={t('photos.caption')}
        onPress={() => setSheet('caption')}
      />
      <Button
        {...tool}
        icon={allLeftOut ? 'eye-outline' : 'eye-off-outline'}
        label={t(allLeftOut ? 'photos.selecting.include' : 'photos.selecting.leaveOut')}
        onPress={() => finish(actions.setLeftOut(ids, !allLeftOut))}
      />
      <Button
        {...tool}
        icon="arrow-back"
        label={t('photos.selecting.earlier')}
        onPress={() => actions.shift(ids, 'earlier')}
      />
      <Button
        {...tool}
        icon="arrow-forward"
        label={t('photos.selecting.later')}
        onPress={() => actions.shift(ids, 'later')}
      />
      {canPair(job) && (
        <Button {...tool} icon="link" label={t('photos.selecting.pair')} disabled={!pair} onPress={pair} />
      )}
      <Button
        {...tool}
        variant="danger"
        icon="trash-outline"
        label={t('common.delete')}
        onPress={() => finish(actions.remove(ids))}
      />

      {sheet === 'section' && (
        <Sheet title={t('photos.selecting.moveTitle')} onClose={close}>
          <SectionChips
            hideLabel
            sections={job.sections}
            value={shared('section')}
            onChange={(key) => finish(actions.move(ids, key))}
          />
        </Sheet>
      )}
      {sheet === 'area' && (
        <AreaSheet
          jobId={job.jobId}
          value={shared('area')}
          onPick={(area) => finish(actions.reword(ids, { area }))}
          onClose={close}
        />
      )}
      {sheet === 'caption' && (
        <CaptionSheet
          jobId={job.jobId}
          ids={ids}
          value={shared('caption')}
          onSaved={() => finish(true)}
          onClose={close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tool: { flexGrow: 1, flexBasis: '21%' },
});
