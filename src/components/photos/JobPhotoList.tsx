import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardSkeleton } from '@/components/common/CardSkeleton';
import { FormScroll } from '@/components/common/FormScroll';
import { Loaded } from '@/components/common/Loaded';
import { space } from '@/constants/theme';
import { useImportPictures } from '@/hooks/useImportPictures';
import { useJobPhotos, type JobPhotos } from '@/hooks/useJobPhotos';
import { PhotoTools } from './list/PhotoTools';
import { SectionCardRow } from './list/SectionCardRow';
import { usePhotoGrid } from './list/usePhotoGrid';

interface Surroundings {
  header: ReactElement;
  footer: ReactElement;
}

/** The scrolling body of a job's screen: its photos by section, between the rest of the job. */
export function JobPhotoList({ jobId, ...surroundings }: Surroundings & { jobId: string }) {
  return (
    <Loaded query={useJobPhotos(jobId)} skeleton={<CardSkeleton padded />}>
      {(job) => <Sections job={job} {...surroundings} />}
    </Loaded>
  );
}

function Sections({ job, header, footer }: Surroundings & { job: JobPhotos }) {
  // Long sections start folded, so that the notes and the signature are never sixty photos away.
  const [unfolded, setUnfolded] = useState<string[]>([]);
  const grid = usePhotoGrid(job, ({ key }) => !unfolded.includes(key));
  const importing = useImportPictures(job.jobId);
  return (
    <FlashList
      {...grid}
      renderItem={({ item }) => (
        <SectionCardRow
          job={job}
          row={item}
          onImport={importing.run}
          onUnfold={(key) => setUnfolded([...unfolded, key])}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {job.photos.length > 0 && <PhotoTools jobId={job.jobId} />}
        </View>
      }
      ListFooterComponent={footer}
      maintainVisibleContentPosition={{ disabled: true }}
      renderScrollComponent={FormScroll}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.md, paddingBottom: space.xl },
  header: { gap: space.md, paddingBottom: space.md },
});
