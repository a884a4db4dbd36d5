import type { Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FormField } from '@/components/common/FormField';
import { layout } from '@/components/common/layout';
import { Txt } from '@/components/common/Txt';
import { MAX_SIGNER_CHARACTERS } from '@/constants/findings';
import { palette, radius, space } from '@/constants/theme';
import { useViews } from '@/contexts/ServicesContext';
import type { useSignatureForm } from '@/hooks/useSignatureForm';
import { useT } from '@/hooks/useT';
import type { SignaturePadHandle } from '@/services/ports/views';
import type { JobRecord } from '@/types/job';
import { SigningSummary } from './SigningSummary';

interface SignatureFormProps {
  record: JobRecord;
  form: ReturnType<typeof useSignatureForm>;
  padRef: Ref<SignaturePadHandle>;
}

/** The summary scrolls while the pad stays put, so that no stroke is taken for a scroll. */
export function SignatureForm({ record, form, padRef }: SignatureFormProps) {
  const t = useT();
  const { SignaturePad } = useViews();
  return (
    <>
      <ScrollView tabIndex={0} style={layout.fill} contentContainerStyle={styles.summary}>
        <Txt variant="label">{t('signature.request')}</Txt>
        <SigningSummary record={record} />
      </ScrollView>
      <View style={styles.signing}>
        <FormField
          control={form.control}
          name="signerName"
          label={t('signature.signerName')}
          limit={MAX_SIGNER_CHARACTERS}
          autoCapitalize="words"
          autoComplete="off"
          returnKeyType="done"
        />
        <Txt
          variant="label"
          role={form.padRefused ? 'alert' : undefined}
          color={form.padRefused ? palette.redInk : palette.mutedInk}
        >
          {t(form.padRefused ? 'signature.errors.emptyPad' : 'signature.padHint')}
        </Txt>
        <View style={[styles.pad, form.padRefused && styles.refused]}>
          <SignaturePad ref={padRef} label={t('signature.pad')} onDrawing={form.onDrawing} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { padding: space.md, gap: 12 },
  // The keyboard covers the pad and never resizes it, which would wipe the drawing.
  signing: {
    flexShrink: 1,
    overflow: 'hidden',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  pad: {
    width: '100%',
    aspectRatio: 2.2,
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 1.5,
    borderColor: palette.steel,
    backgroundColor: palette.paper,
  },
  refused: { borderColor: palette.redInk },
});
