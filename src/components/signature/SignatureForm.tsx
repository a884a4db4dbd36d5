import type { Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MAX_SIGNER_CHARACTERS } from '@/constants/findings';
import { palette, radius, space } from '@/constants/theme';
import { useViews } from '@/contexts/ServicesContext';
import type { useSignatureForm } from '@/hooks/useSignatureForm';
import { useT } from '@/hooks/useT';
import type { SignaturePadHandle } from '@/services/ports/views';
import type { JobRecord } from '@/types/job';
import { FormField } from '../common/FormField';
import { Labelled } from '../common/Labelled';
import { Txt } from '../common/Txt';
import { SigningSummary } from './SigningSummary';

interface SignatureFormProps {
  record: JobRecord;
  form: ReturnType<typeof useSignatureForm>;
  padRef: Ref<SignaturePadHandle>;
}

export function SignatureForm({ record, form, padRef }: SignatureFormProps) {
  const t = useT();
  const { SignaturePad } = useViews();
  return (
    <ScrollView
      scrollEnabled={!form.drawing}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.body}
    >
      <Txt variant="label">{t('signature.request')}</Txt>
      <SigningSummary record={record} />
      <FormField
        control={form.control}
        name="signerName"
        label={t('signature.signerName')}
        limit={MAX_SIGNER_CHARACTERS}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
      />
      <Labelled label={t('signature.padHint')} error={form.padError}>
        <View style={[styles.pad, !!form.padError && styles.refused]}>
          <SignaturePad ref={padRef} label={t('signature.pad')} onDrawing={form.onDrawing} />
        </View>
      </Labelled>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  body: { padding: space.md, gap: space.md },
  pad: {
    height: 200,
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 1.5,
    borderColor: palette.steel,
    backgroundColor: palette.paper,
  },
  refused: { borderColor: palette.redInk },
});
