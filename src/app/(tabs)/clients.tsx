import { useState } from 'react';
import { ClientList } from '@/components/clients/ClientList';
import { ClientSheet } from '@/components/clients/ClientSheet';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { ProPill } from '@/components/common/ProPill';
import { Screen } from '@/components/common/Screen';
import { SeeProButton } from '@/components/common/SeeProButton';
import { usePro } from '@/hooks/usePro';
import { useT } from '@/hooks/useT';
import type { Client } from '@/types/business';

export default function ClientsRoute() {
  const t = useT();
  const pro = usePro();
  const [editing, setEditing] = useState<{ client?: Client } | null>(null);
  const edit = (client?: Client) => setEditing({ client });
  const addButton = (
    <IconButton icon="person-add-outline" variant="tinted" label={t('clients.add')} onPress={edit} />
  );
  return (
    <Screen tab title={t('common.tabs.clients')} actions={pro ? addButton : <ProPill />}>
      {pro ? (
        <ClientList onEdit={edit} />
      ) : (
        <EmptyState icon="people-outline" title={t('clients.locked')} hint={t('clients.purpose')}>
          <SeeProButton />
        </EmptyState>
      )}
      {editing && <ClientSheet client={editing.client} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
