import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { DEFAULT_TEMPLATE } from '@/constants/templates';
import { clientRules, deleteClient, saveClient, type ClientInput } from '@/services/clients';
import type { Client } from '@/types/business';
import { useAction } from './useAction';
import { useAsk } from './useAsk';
import { useT } from './useT';

const NEW_CLIENT: ClientInput = {
  name: '',
  addressee: '',
  defaultLayout: 'report',
  defaultTemplateId: DEFAULT_TEMPLATE.id,
  coverEnabled: false,
};

export function useClientForm(client: Client | undefined, onDone: () => void) {
  const t = useT();
  const ask = useAsk();
  const { control, handleSubmit, formState } = useForm<ClientInput>({
    resolver: zodResolver(clientRules),
    defaultValues: client ?? NEW_CLIENT,
  });
  const saving = useAction((services, input: ClientInput) =>
    saveClient(services, input, client?.id).then(onDone),
  );
  const deleting = useAction((services, id: string) => deleteClient(services, id).then(onDone));

  async function remove({ id, name }: Client) {
    const confirmed = await ask({
      title: t('clients.deleteQuestion', { name }),
      message: t('clients.deleteEffect'),
      confirm: t('common.delete'),
      destructive: true,
    });
    if (confirmed) await deleting.run(id);
  }

  return {
    control,
    dirty: formState.isDirty,
    saving: saving.busy,
    save: handleSubmit((input) => saving.run(input)),
    remove,
  };
}
