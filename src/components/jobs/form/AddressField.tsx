import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Field } from '@/components/common/Field';
import { Notice } from '@/components/common/Notice';
import { space } from '@/constants/theme';
import { useAddressSearch } from '@/hooks/useAddressSearch';
import { useT } from '@/hooks/useT';
import { useJobFields, useTextLine } from './useJobFields';

export function AddressField() {
  const t = useT();
  const { getValues, fill } = useJobFields();
  const { ref, value, onChange, error } = useTextLine('address');
  const { run, busy, outcome } = useAddressSearch();

  async function locate() {
    const result = await run();
    // What was typed during the wait outranks the look-up.
    if (!result || getValues('address') !== value) return;
    fill({ ...result.position, address: result.outcome === 'found' ? result.address : undefined });
  }

  return (
    <View style={styles.group}>
      <Field ref={ref} label={t('jobs.form.address')} value={value} error={error} onChangeText={onChange} />
      <Button label={t('jobs.location.use')} icon="navigate" variant="tinted" busy={busy} onPress={locate} />
      {outcome && (
        <Notice message={t(`jobs.location.${outcome}`)} tone={outcome === 'found' ? 'slate' : 'amber'} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
});
