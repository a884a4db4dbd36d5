import { Stack } from 'expo-router';
import { useRef } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { CardSkeleton } from '@/components/common/CardSkeleton';
import { layout } from '@/components/common/layout';
import { Loaded } from '@/components/common/Loaded';
import { Screen } from '@/components/common/Screen';
import { SignatureForm } from '@/components/signature/SignatureForm';
import { useJobId, useJobRecord } from '@/hooks/useJob';
import { useSignatureForm } from '@/hooks/useSignatureForm';
import { useT } from '@/hooks/useT';
import type { SignaturePadHandle } from '@/services/ports/views';

export default function SignatureScreen() {
  const t = useT();
  const jobId = useJobId();
  const query = useJobRecord(jobId);
  const padRef = useRef<SignaturePadHandle>(null);
  const form = useSignatureForm(jobId, padRef);
  const footer = (
    <View style={layout.row}>
      <Button label={t('signature.clear')} variant="neutral" style={layout.fill} onPress={form.clear} />
      <Button label={t('common.save')} busy={form.saving} style={layout.fill} onPress={form.save} />
    </View>
  );
  return (
    <Screen scroll={false} title={t('signature.title')} footer={query.data && footer}>
      {/* On iOS a stroke from left to right would otherwise swipe the screen away. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <Loaded query={query} skeleton={<CardSkeleton padded />}>
        {(record) => <SignatureForm record={record} form={form} padRef={padRef} />}
      </Loaded>
    </Screen>
  );
}
