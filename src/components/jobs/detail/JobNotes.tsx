import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Field } from '@/components/common/Field';
import { Txt } from '@/components/common/Txt';
import { PhraseChips } from '@/components/phrases/PhraseChips';
import { PolishButton } from '@/components/polish/PolishButton';
import { palette } from '@/constants/theme';
import { useJob } from '@/hooks/useJob';
import { useJobNotes } from '@/hooks/useJobNotes';
import { useT } from '@/hooks/useT';
import type { Job } from '@/types/job';

export function JobNotes({ jobId }: { jobId: string }) {
  const { data: job } = useJob(jobId);
  return job && <NotesCard job={job} />;
}

function NotesCard({ job }: { job: Job }) {
  const t = useT();
  const { field, flush, addSentence, backToDraft } = useJobNotes(job);
  return (
    <Card title={t('jobs.notes.title')} icon="create-outline">
      <Field
        multiline
        label={t('jobs.notes.title')}
        hideLabel
        placeholder={t('jobs.notes.placeholder')}
        style={styles.box}
        {...field}
      />
      <PhraseChips jobId={job.id} kind="sentence" onPick={addSentence} />
      <PolishButton jobId={job.id} beforeOpen={flush} />
      <Txt variant="detail" color={palette.muted}>
        {t('polish.whatIsSent')}
      </Txt>
      {job.finalText !== null && (
        <Button
          label={t('jobs.notes.backToDraft')}
          icon="arrow-undo-outline"
          variant="plain"
          onPress={backToDraft}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 168 },
});
