import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AddresseeField } from '@/components/common/AddresseeField';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { DateField } from '@/components/common/DateField';
import { Screen } from '@/components/common/Screen';
import { space } from '@/constants/theme';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useT } from '@/hooks/useT';
import { jobRules, type JobDetails } from '@/services/jobs/jobRules';
import type { Job } from '@/types/job';
import { ADDRESSEE_LIMIT } from '@/utils/addressee';
import { AddressField } from './AddressField';
import { ClientField } from './ClientField';
import { PropertyField } from './PropertyField';
import { TemplateField } from './TemplateField';
import { TitleField } from './TitleField';

interface JobFormProps {
  title: string;
  initial: JobDetails;
  /** The job being edited, if it isn't a new one. */
  job?: Job;
  /** Resolves to nothing if the job wasn't saved, and the form then stays as it is. */
  save(details: JobDetails): Promise<Job | undefined>;
  onSaved(job: Job): void;
}

export function JobForm({ title, initial, job, save, onSaved }: JobFormProps) {
  const t = useT();
  const form = useForm<JobDetails>({ resolver: zodResolver(jobRules), defaultValues: initial });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const submit = form.handleSubmit(async (details) => {
    const saved = await save(details);
    if (!saved) return;
    allowLeaving();
    onSaved(saved);
  });

  return (
    <FormProvider {...form}>
      <Screen
        title={title}
        footer={<Button label={t('common.save')} busy={form.formState.isSubmitting} onPress={submit} />}
      >
        {/* First, so that its suggestions show above the keyboard. */}
        <Card style={styles.fields}>
          <PropertyField />
          <AddressField />
        </Card>
        <Card>
          <TemplateField job={job} />
        </Card>
        <Card style={styles.fields}>
          <ClientField />
          <Controller
            control={form.control}
            name="addressee"
            render={({ field, fieldState }) => (
              <AddresseeField
                value={field.value}
                error={fieldState.error && t('common.errors.tooLong', { limit: ADDRESSEE_LIMIT })}
                onChange={field.onChange}
              />
            )}
          />
        </Card>
        <Card style={styles.fields}>
          <Controller
            control={form.control}
            name="createdAt"
            render={({ field }) => (
              <DateField label={t('jobs.form.date')} value={field.value} onChange={field.onChange} />
            )}
          />
          <TitleField job={job} />
        </Card>
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.md },
});
