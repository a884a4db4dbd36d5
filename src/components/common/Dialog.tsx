import { useEffect } from 'react';
import { BackHandler, Keyboard, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { palette, radius, shadows, space } from '@/constants/theme';
import type { OpenQuestion } from '@/contexts/OverlayContext';
import { useT } from '@/hooks/useT';
import { Button } from './Button';
import { Txt } from './Txt';

export function Dialog({ title, message, confirm, cancel, destructive, answer }: OpenQuestion) {
  const t = useT();
  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      answer(false);
      return true;
    });
    return () => back.remove();
  }, [answer]);

  return (
    <View role="alertdialog" aria-modal aria-label={title} style={styles.scrim}>
      <View style={styles.box}>
        <ScrollView contentContainerStyle={styles.content}>
          <Txt variant="title" role="heading">
            {title}
          </Txt>
          {!!message && <Txt color={palette.mutedInk}>{message}</Txt>}
          <View style={styles.answers}>
            <Button label={confirm} variant={destructive ? 'danger' : 'solid'} onPress={() => answer(true)} />
            <Button label={cancel ?? t('common.cancel')} variant="neutral" onPress={() => answer(false)} />
          </View>
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 12,
    backgroundColor: palette.scrim,
  },
  box: {
    width: '100%',
    maxWidth: 350,
    maxHeight: '90%',
    borderRadius: radius.xl,
    backgroundColor: palette.card,
    ...shadows.high,
  },
  content: { padding: 20, gap: space.sm },
  answers: { marginTop: space.md, gap: space.sm },
});
