import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '@/components/common/Button';
import { FormScroll } from '@/components/common/FormScroll';
import { layout } from '@/components/common/layout';
import { Txt } from '@/components/common/Txt';
import { CompanySeal } from '@/components/settings/CompanySeal';
import { TradeNameField } from '@/components/settings/TradeNameField';
import { AppMark } from '@/components/shell/AppMark';
import { palette, space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useCompany } from '@/hooks/useCompany';
import { useT } from '@/hooks/useT';
import { useTradeNameDraft } from '@/hooks/useTradeNameDraft';
import { savePreferences } from '@/services/preferences';
import { SlidePicture } from './SlidePicture';
import { StepDots } from './StepDots';

const STEPS = ['shoot', 'send', 'seal'] as const;
const ICONS = { shoot: 'camera', send: 'paper-plane' } as const;
const SEAL_SIZE = 128;
const SWIPE_DISTANCE = 24;

export function FirstRun() {
  const t = useT();
  const [index, setIndex] = useState(0);
  const tradeName = useTradeNameDraft(useCompany().data?.tradeName ?? '');
  const finish = useAction((services) => savePreferences(services, { firstRunDone: true }));
  const step = STEPS[index] ?? 'seal';
  const swipe = Gesture.Pan()
    .runOnJS(true)
    // On the last slide, a drag selects text.
    .enabled(step !== 'seal')
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }) => setIndex(Math.max(0, index - Math.sign(translationX))));
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <SafeAreaView style={[layout.fill, styles.column]}>
        <View style={[layout.row, styles.bar]}>
          <AppMark size={36} />
          <Txt variant="heading" maxFontSizeMultiplier={1.2} style={layout.fill}>
            {t('common.appName')}
          </Txt>
          <Button label={t('firstRun.skip')} variant="plain" onPress={finish.run} />
        </View>
        <GestureDetector gesture={swipe} touchAction="pan-y">
          <View collapsable={false} style={layout.fill}>
            <FormScroll contentContainerStyle={styles.slide}>
              <View style={styles.picture}>
                {step === 'seal' ? (
                  <CompanySeal size={SEAL_SIZE} />
                ) : (
                  <SlidePicture icon={ICONS[step]} finished={step === 'send'} />
                )}
              </View>
              <Txt variant="display" role="heading" centered>
                {t(`firstRun.${step}.title`)}
              </Txt>
              <Txt color={palette.mutedInk} centered>
                {t(`firstRun.${step}.text`)}
              </Txt>
              {step === 'seal' && <TradeNameField {...tradeName} />}
            </FormScroll>
          </View>
        </GestureDetector>
        <View style={styles.bar}>
          <StepDots step={index + 1} total={STEPS.length} />
          {step === 'seal' ? (
            <Button
              label={t('firstRun.start')}
              disabled={!!tradeName.value && !!tradeName.error}
              onPress={finish.run}
            />
          ) : (
            <Button label={t('firstRun.next')} onPress={() => setIndex(index + 1)} />
          )}
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.card },
  column: { width: '100%', maxWidth: 480, alignSelf: 'center' },
  bar: { padding: space.md },
  slide: { flexGrow: 1, justifyContent: 'center', gap: space.md, paddingHorizontal: space.md },
  picture: { alignItems: 'center', marginBottom: space.sm },
});
