import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '@/components/common/Button';
import { IconTile } from '@/components/common/IconTile';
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
import { StepDots } from './StepDots';

const STEPS = ['shoot', 'send', 'seal'] as const;
const ICONS = { shoot: 'camera-outline', send: 'paper-plane-outline' } as const;
const PICTURE_SIZE = 128;

export function FirstRun() {
  const t = useT();
  const [index, setIndex] = useState(0);
  const tradeName = useTradeNameDraft(useCompany().data?.tradeName ?? '');
  const finish = useAction((services) => savePreferences(services, { firstRunDone: true }));
  const step = STEPS[index] ?? 'seal';
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <SafeAreaView style={[layout.fill, styles.column]}>
        <View style={[layout.row, styles.bar]}>
          <AppMark size={36} />
          <Txt variant="heading" style={layout.fill}>
            {t('common.appName')}
          </Txt>
          <Button label={t('firstRun.skip')} variant="plain" onPress={finish.run} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.slide}>
          <View style={styles.picture}>
            {step === 'seal' ? (
              <CompanySeal size={PICTURE_SIZE} />
            ) : (
              <IconTile icon={ICONS[step]} size={PICTURE_SIZE} />
            )}
          </View>
          <Txt variant="display" role="heading" centered>
            {t(`firstRun.${step}.title`)}
          </Txt>
          <Txt color={palette.mutedInk} centered>
            {t(`firstRun.${step}.text`)}
          </Txt>
          {step === 'seal' && <TradeNameField {...tradeName} />}
        </ScrollView>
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
