import { Controller } from 'react-hook-form';
import { AddresseeField } from '@/components/common/AddresseeField';
import { Button } from '@/components/common/Button';
import { ChipGroup } from '@/components/common/ChipGroup';
import { FormField } from '@/components/common/FormField';
import { Labelled } from '@/components/common/Labelled';
import { Sheet } from '@/components/common/Sheet';
import { SwitchRow } from '@/components/common/SwitchRow';
import { LayoutPicker } from '@/components/preview/LayoutPicker';
import { CLIENT_NAME_LIMIT } from '@/constants/business';
import { useClientForm } from '@/hooks/useClientForm';
import { useT } from '@/hooks/useT';
import { useTemplates } from '@/hooks/useTemplates';
import type { Client } from '@/types/business';
import { ADDRESSEE_LIMIT } from '@/utils/addressee';

export function ClientSheet({ client, onClose }: { client?: Client; onClose(): void }) {
  const t = useT();
  const templates = useTemplates().map(({ id, name }) => ({ value: id, label: name }));
  const { control, dirty, saving, save, remove } = useClientForm(client, onClose);
  return (
    <Sheet
      title={t(client ? 'clients.edit' : 'clients.add')}
      dirty={dirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} busy={saving} onPress={save} />}
    >
      <FormField
        control={control}
        name="name"
        label={t('clients.name')}
        placeholder={t('clients.nameExample')}
        limit={CLIENT_NAME_LIMIT}
      />
      <Controller
        control={control}
        name="addressee"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <AddresseeField
            value={value}
            onChange={onChange}
            error={error && t('common.errors.tooLong', { limit: ADDRESSEE_LIMIT })}
          />
        )}
      />
      <Controller
        control={control}
        name="defaultLayout"
        render={({ field: { value, onChange } }) => (
          <Labelled label={t('clients.defaultLayout')}>
            <LayoutPicker value={value} onChange={onChange} />
          </Labelled>
        )}
      />
      <Controller
        control={control}
        name="defaultTemplateId"
        render={({ field: { value, onChange } }) => (
          <ChipGroup
            label={t('clients.defaultTemplate')}
            options={templates}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="coverEnabled"
        render={({ field: { value, onChange } }) => (
          <SwitchRow
            label={t('settings.reports.cover')}
            detail={t('clients.coverHint')}
            value={value}
            onChange={onChange}
          />
        )}
      />
      {client && (
        <Button
          label={t('clients.delete')}
          icon="trash-outline"
          variant="danger"
          onPress={() => remove(client)}
        />
      )}
    </Sheet>
  );
}
