import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Loaded } from '@/components/common/Loaded';
import { useClients } from '@/hooks/useClients';
import { useT } from '@/hooks/useT';
import type { Client } from '@/types/business';
import { ClientCard } from './ClientCard';

/** `onEdit` without a client starts a new one. */
export function ClientList({ onEdit }: { onEdit(client?: Client): void }) {
  const t = useT();
  return (
    <Loaded query={useClients()}>
      {(clients) =>
        clients.length === 0 ? (
          <EmptyState icon="people-outline" title={t('clients.empty')} hint={t('clients.purpose')}>
            <Button label={t('clients.addFirst')} icon="add" onPress={onEdit} />
          </EmptyState>
        ) : (
          clients.map((client) => (
            <ClientCard key={client.id} client={client} onPress={() => onEdit(client)} />
          ))
        )
      }
    </Loaded>
  );
}
