import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Field } from '@/components/common/Field';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { palette, space } from '@/constants/theme';
import type { KnownProperty } from '@/db/jobList';
import { usePropertySuggestions } from '@/hooks/usePropertySuggestions';
import { useT } from '@/hooks/useT';
import { useJobFields, useTextLine } from './useJobFields';

/** The property's name, completed from earlier jobs along with its address and addressee. */
export function PropertyField() {
  const t = useT();
  const { getValues, fill } = useJobFields();
  const { ref, value, onChange, error } = useTextLine('propertyName');
  const [settledName, setSettledName] = useState(value);
  const suggestions = usePropertySuggestions(value === settledName ? '' : value);

  function complete({ propertyName, address, addressee, lat, lng }: KnownProperty) {
    Keyboard.dismiss();
    setSettledName(propertyName);
    fill({ propertyName });
    if (address) fill({ address, lat, lng });
    const addressedToClient = getValues('clientId') && getValues('addressee');
    if (addressee && !addressedToClient) fill({ addressee });
  }

  return (
    <View style={styles.group}>
      <Field
        ref={ref}
        label={t('jobs.form.property')}
        placeholder={t('jobs.form.propertyExample')}
        value={value}
        error={error}
        onChangeText={onChange}
      />
      {suggestions.length > 0 && (
        <View role="group" aria-label={t('jobs.form.earlierProperties')} style={styles.group}>
          {suggestions.map((property) => (
            <ListRow
              key={`${property.propertyName}\n${property.address}`}
              icon="time-outline"
              title={property.propertyName}
              detail={property.address || property.addressee}
              trailing={<Icon name="arrow-up" size={18} color={palette.muted} />}
              onPress={() => complete(property)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
});
