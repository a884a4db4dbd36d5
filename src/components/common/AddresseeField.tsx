import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useT } from '@/hooks/useT';
import { HONORIFICS, joinAddressee, splitAddressee, type Honorific } from '@/utils/addressee';
import { ChipGroup } from './ChipGroup';
import { Field } from './Field';

const HONORIFIC_LABELS = { 御中: 'organisation', 様: 'person', '': 'none' } as const;

interface AddresseeFieldProps {
  /** As printed, with its honorific. */
  value: string;
  error?: string;
  onChange(addressee: string): unknown;
}

export function AddresseeField({ value, error, onChange }: AddresseeFieldProps) {
  const t = useT();
  const usual: Honorific = useLocale().language === 'ja' ? '御中' : '';
  const [typed, setTyped] = useState<{ name: string; honorific: Honorific }>({ name: '', honorific: usual });
  // What is being typed is never rewritten. A value from elsewhere, such as a client's, replaces it.
  const shown = joinAddressee(typed.name, typed.honorific) === value ? typed : splitAddressee(value);

  const change = (name: string, honorific: Honorific) => {
    setTyped({ name, honorific });
    onChange(joinAddressee(name, honorific));
  };
  return (
    <View style={styles.group}>
      <Field
        label={t('common.addressee.label')}
        placeholder={t('common.addressee.example')}
        value={shown.name}
        error={error}
        onChangeText={(name) => change(name, shown.honorific)}
      />
      {!!shown.name && (
        <ChipGroup
          label={t('common.addressee.honorific')}
          hideLabel
          options={HONORIFICS.map((each) => ({
            value: each,
            label: t(`common.addressee.${HONORIFIC_LABELS[each]}`),
          }))}
          value={splitAddressee(value).honorific}
          onChange={(honorific) => change(splitAddressee(shown.name.trim()).name, honorific)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
});
