import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Modal, Platform, Pressable, StyleSheet, Text, View } from 'react-native';
import { palette, radius, space, textStyles, TOUCH_SIZE } from '@/constants/theme';
import { translator } from '@/locales';
import type { DatePickerProps } from '@/services/ports/views';
import { onDay } from './onDay';

// The library's component reopens Android's dialog whenever a prop changes, losing the day chosen so far.
function AndroidDatePicker({ value, onPick, onDismiss }: DatePickerProps) {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: new Date(value),
      onValueChange: (_event, day) => onPick(onDay(value, day)),
      onDismiss,
    }),
  );
  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

// iOS has a calendar but no dialog, and reports a change of month as a pick.
function IosDatePicker({ value, label, language, onPick, onDismiss }: DatePickerProps) {
  const t = translator(language);
  const [day, setDay] = useState(() => new Date(value));
  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <View style={styles.scrim}>
        <View style={styles.card}>
          <Text role="heading" style={styles.title}>
            {label}
          </Text>
          <DateTimePicker
            mode="date"
            display="inline"
            themeVariant="light"
            accentColor={palette.steel}
            locale={language}
            value={day}
            onValueChange={(_event, picked) => setDay(picked)}
          />
          <View style={styles.actions}>
            <Action label={t('common.cancel')} onPress={onDismiss} />
            <Action label={t('common.done')} onPress={() => onPick(onDay(value, day))} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

function Action({ label, onPress }: { label: string; onPress(): void }) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.action, pressed && styles.pressed]}
    >
      <Text style={styles.actionLabel}>{label}</Text>
    </Pressable>
  );
}

export const DatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: palette.scrim },
  card: { padding: space.sm, borderRadius: radius.xl, backgroundColor: palette.card },
  title: { ...textStyles.title, padding: space.sm, color: palette.ink },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: space.sm },
  action: {
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.lg,
  },
  pressed: { backgroundColor: palette.steelTint },
  actionLabel: { ...textStyles.heading, color: palette.steelInk },
});
