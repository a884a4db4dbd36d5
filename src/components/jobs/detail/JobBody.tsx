import { StyleSheet, View } from 'react-native';
import { JobChecks } from '@/components/checks/JobChecks';
import { JobIssues } from '@/components/issues/JobIssues';
import { JobPhotoList } from '@/components/photos/JobPhotoList';
import { JobSignature } from '@/components/signature/JobSignature';
import { HeldShots } from '@/components/storage/HeldShots';
import { space } from '@/constants/theme';
import { JobInfo } from './JobInfo';
import { JobNotes } from './JobNotes';

/** Each block reads for itself, so that typing in the notes never redraws the photos. */
export function JobBody({ jobId }: { jobId: string }) {
  return (
    <JobPhotoList
      jobId={jobId}
      header={
        <>
          <HeldShots jobId={jobId} />
          <JobInfo jobId={jobId} />
        </>
      }
      footer={
        <View style={styles.blocks}>
          <JobChecks jobId={jobId} />
          <JobNotes jobId={jobId} />
          <JobIssues jobId={jobId} />
          <JobSignature jobId={jobId} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  blocks: { gap: space.md },
});
