import { CardSkeleton } from '@/components/common/CardSkeleton';
import { ErrorState } from '@/components/common/ErrorState';
import { PolishFrame } from '@/components/polish/PolishFrame';
import { PolishRequest } from '@/components/polish/PolishRequest';
import { PolishReview } from '@/components/polish/PolishReview';
import { useJob, useJobId } from '@/hooks/useJob';
import { useStoredPolish } from '@/hooks/usePolish';
import { jobText } from '@/report/jobLabels';

export default function PolishScreen() {
  const jobId = useJobId();
  const job = useJob(jobId);
  const polish = useStoredPolish(jobId);
  const failed = [job, polish].find(({ error }) => error);

  if (failed || !job.data || polish.data === undefined) {
    return (
      <PolishFrame>
        {failed ? <ErrorState error={failed.error} onRetry={failed.refetch} /> : <CardSkeleton count={1} />}
      </PolishFrame>
    );
  }
  const text = jobText(job.data);
  if (!polish.data?.result) return <PolishRequest jobId={jobId} draft={text} />;
  return (
    <PolishReview jobId={jobId} currentText={text} draft={polish.data.draft} result={polish.data.result} />
  );
}
