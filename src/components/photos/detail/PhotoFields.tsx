import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ListRow } from '@/components/common/ListRow';
import { SwitchRow } from '@/components/common/SwitchRow';
import { palette, space } from '@/constants/theme';
import { useCaption } from '@/hooks/useCaption';
import type { JobPhotos } from '@/hooks/useJobPhotos';
import { usePhotoActions } from '@/hooks/usePhotoActions';
import { useT } from '@/hooks/useT';
import type { Photo } from '@/types/photo';
import { AreaSheet } from '../AreaSheet';
import { CaptionField } from '../CaptionField';
import { SectionChips } from '../SectionChips';
import { PairField } from './PairField';

export function PhotoFields({ job, photo }: { job: JobPhotos; photo: Photo }) {
  const t = useT();
  const actions = usePhotoActions(job.jobId);
  const caption = useCaption(photo);
  const [choosingArea, setChoosingArea] = useState(false);
  const ids = [photo.id];
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.panel}
      contentContainerStyle={styles.fields}
    >
      <CaptionField jobId={job.jobId} caption={caption} returnKeyType="done" />
      <SectionChips
        sections={job.sections}
        value={photo.section}
        onChange={(key) => actions.move(ids, key)}
      />
      <ListRow
        icon="location-outline"
        title={t('photos.area')}
        detail={photo.area || t('photos.areas.none')}
        onPress={() => setChoosingArea(true)}
      />
      <PairField job={job} photo={photo} onChange={(partnerId) => actions.pair(photo.id, partnerId)} />
      <SwitchRow
        label={t('photos.detail.leaveOut')}
        detail={t('photos.detail.leaveOutDetail')}
        value={photo.excluded}
        onChange={(excluded) => actions.setLeftOut(ids, excluded)}
      />
      {choosingArea && (
        <AreaSheet
          jobId={job.jobId}
          value={photo.area}
          onPick={(area) => actions.reword(ids, { area })}
          onClose={() => setChoosingArea(false)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, height: '50%', backgroundColor: palette.card },
  fields: { padding: space.md, gap: space.md },
});
