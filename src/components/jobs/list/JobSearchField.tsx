import { Field } from '@/components/common/Field';
import { IconButton } from '@/components/common/IconButton';
import { useT } from '@/hooks/useT';

export function JobSearchField({ value, onChange }: { value: string; onChange(search: string): void }) {
  const t = useT();
  return (
    <Field
      label={t('jobs.list.search')}
      hideLabel
      placeholder={t('jobs.list.search')}
      icon="search"
      enterKeyHint="search"
      autoCapitalize="none"
      value={value}
      onChangeText={onChange}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            variant="plain"
            label={t('jobs.list.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
