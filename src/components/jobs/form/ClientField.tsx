import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { ChipGroup } from '@/components/common/ChipGroup';
import { ListRow } from '@/components/common/ListRow';
import { ProPill } from '@/components/common/ProPill';
import { Sheet } from '@/components/common/Sheet';
import { CLIENT_CHIPS } from '@/constants/jobs';
import { useClients } from '@/hooks/useClients';
import { usePro } from '@/hooks/usePro';
import { useSeePro } from '@/hooks/useSeePro';
import { useT } from '@/hooks/useT';
import { useTemplates } from '@/hooks/useTemplates';
import { clientDefaults } from '@/services/jobs/jobChanges';
import { useJobFields } from './useJobFields';

/** Choosing a client fills in its addressee and template here. Its layout and cover follow on saving. */
export function ClientField() {
  const t = useT();
  const seePro = useSeePro();
  const pro = usePro();
  const templates = useTemplates();
  const { data: clients = [] } = useClients();
  const { control, getValues, fill } = useJobFields();
  const clientId = useWatch({ control, name: 'clientId' });
  const [choosing, setChoosing] = useState(false);
  const current = clients.find(({ id }) => id === clientId);
  const label = t('jobs.form.client');

  function choose(chosenId: string | null) {
    setChoosing(false);
    if (chosenId === clientId) return;
    // A report for one client must not stay addressed to the last.
    if (current?.addressee === getValues('addressee')) fill({ addressee: '' });
    const client = clients.find(({ id }) => id === chosenId);
    const { addressee, templateId } = client ? clientDefaults(client, templates) : {};
    fill({ clientId: chosenId, addressee, templateId });
  }

  if (!pro) {
    return (
      <ListRow
        icon="people-outline"
        title={label}
        badge={<ProPill />}
        detail={t('jobs.form.clientHint')}
        onPress={seePro}
      />
    );
  }

  const chips = (
    <ChipGroup
      label={label}
      hideLabel={choosing}
      hint={clients.length === 0 ? t('jobs.form.noClientsYet') : t('jobs.form.clientHint')}
      options={[
        { value: null, label: t('jobs.form.noClient') },
        ...clients.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={current?.id ?? null}
      onChange={choose}
    />
  );
  if (clients.length <= CLIENT_CHIPS) return chips;
  return (
    <>
      <ListRow
        icon="people-outline"
        title={label}
        detail={current?.name ?? t('jobs.form.noClient')}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet title={label} onClose={() => setChoosing(false)}>
          {chips}
        </Sheet>
      )}
    </>
  );
}
