import { useState } from 'react';
import { Button } from '@/components/common/Button';
import { NameList } from '@/components/common/NameList';
import { Notice } from '@/components/common/Notice';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Sheet } from '@/components/common/Sheet';
import { PageList } from '@/components/preview/PageList';
import { SendBar } from '@/components/preview/SendBar';
import { UnreadablePhotos } from '@/components/storage/UnreadablePhotos';
import type { MonthlyFilter } from '@/hooks/useMonthlySelection';
import { useT } from '@/hooks/useT';
import { useTask } from '@/hooks/useTask';
import { jobCountProblem, mixedRecipients } from '@/services/documents/monthlyRules';
import { planMonthlyDocument } from '@/services/documents/planMonthlyDocument';
import type { DocumentPlan } from '@/types/document';
import type { Job } from '@/types/job';
import { describeError } from '@/utils/errors';

interface Planned {
  plan: DocumentPlan;
  jobIds: string[];
  recipients: string[];
}

/** The button that combines the ticked jobs, and the sheet in which the result is read and shared. */
export function CreateMonthly({ filter: { from, to }, jobs }: { filter: MonthlyFilter; jobs: Job[] }) {
  const t = useT();
  const [planned, setPlanned] = useState<Planned>();
  const planning = useTask(async (services, task): Promise<Planned> => {
    const jobIds = jobs.map(({ id }) => id);
    const plan = await planMonthlyDocument(services, { from, to, jobIds }, task);
    return { plan, jobIds, recipients: await mixedRecipients(services, jobs) };
  });
  const problem = jobCountProblem(jobs.length);
  const create = async () => setPlanned(await planning.run());
  function close() {
    planning.cancel();
    setPlanned(undefined);
  }

  return (
    <>
      {!!planning.error && <Notice tone="red" message={planning.error} />}
      {problem && (
        <Notice
          tone="amber"
          message={jobs.length === 0 ? t('monthly.noneTicked') : describeError(t, problem)}
        />
      )}
      {planning.busy ? (
        <ProgressBar label={t('monthly.layingOut')} fraction={planning.fraction} onCancel={close} />
      ) : (
        <Button label={t('monthly.create')} icon="documents-outline" disabled={!!problem} onPress={create} />
      )}
      {planned && (
        <Sheet
          scroll={false}
          title={t('preview.title')}
          onClose={close}
          footer={
            <SendBar
              plan={planned.plan}
              jobIds={planned.jobIds}
              outdated={planning.busy}
              onCancel={close}
              onReplan={create}
            />
          }
        >
          <PageList plan={planned.plan}>
            <UnreadablePhotos names={planned.plan.unreadablePhotos} />
            {planned.recipients.length > 0 && (
              <Notice tone="amber" message={t('monthly.mixed')}>
                <NameList names={planned.recipients} />
              </Notice>
            )}
          </PageList>
        </Sheet>
      )}
    </>
  );
}
