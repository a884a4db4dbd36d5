import { useState } from 'react';
import { CheckArranger } from '@/components/checks/CheckArranger';
import { CheckList } from '@/components/checks/CheckList';
import { CheckSheet } from '@/components/checks/CheckSheet';
import { useMarkChecks } from '@/components/checks/useMarkChecks';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Loaded } from '@/components/common/Loaded';
import { Screen } from '@/components/common/Screen';
import { useChecks } from '@/hooks/useChecks';
import { useGoBack } from '@/hooks/useGoBack';
import { useJobId } from '@/hooks/useJob';
import { useT } from '@/hooks/useT';
import type { CheckDraft } from '@/services/checks/saveCheck';

export default function ChecksScreen() {
  const t = useT();
  const jobId = useJobId();
  const goBack = useGoBack();
  const query = useChecks(jobId);
  const { markRest } = useMarkChecks(jobId);
  const [arranging, setArranging] = useState(false);
  const [draft, setDraft] = useState<CheckDraft | null>(null);
  const total = query.data?.length ?? 0;
  const done = query.data?.filter(({ result }) => result !== 'unchecked').length ?? 0;
  const add = () => setDraft({ jobId });

  function nextStep() {
    if (arranging) return <Button label={t('common.done')} onPress={() => setArranging(false)} />;
    if (total === 0) return <Button label={t('checks.add')} icon="add" onPress={add} />;
    if (done < total) return <Button label={t('checks.markRest')} onPress={markRest} />;
    return <Button label={t('common.done')} icon="checkmark" onPress={goBack} />;
  }
  const actions = total > 0 && !arranging && (
    <>
      <IconButton icon="swap-vertical" label={t('checks.arrange')} onPress={() => setArranging(true)} />
      <IconButton icon="add" variant="tinted" label={t('checks.add')} onPress={add} />
    </>
  );
  return (
    <Screen
      title={t(arranging ? 'checks.arrange' : 'checks.title')}
      subtitle={total > 0 ? t('checks.progress', { done, total }) : undefined}
      actions={actions}
      footer={query.data && nextStep()}
    >
      <Loaded query={query}>
        {(checks) =>
          arranging ? (
            <CheckArranger jobId={jobId} checks={checks} />
          ) : (
            <CheckList jobId={jobId} checks={checks} onEdit={setDraft} />
          )
        }
      </Loaded>
      {draft && <CheckSheet draft={draft} onClose={() => setDraft(null)} />}
    </Screen>
  );
}
