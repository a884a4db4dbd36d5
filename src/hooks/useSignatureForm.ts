import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type RefObject } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { toast } from 'sonner-native';
import type { SignaturePadHandle } from '@/services/ports/views';
import { saveSignature, signerSchema } from '@/services/signature/saveSignature';
import { useAction } from './useAction';
import { useGoBack } from './useGoBack';
import { useLeaveGuard } from './useLeaveGuard';
import { useT } from './useT';

type PadState = 'blank' | 'refused' | 'inked';

export function useSignatureForm(jobId: string, pad: RefObject<SignaturePadHandle | null>) {
  const t = useT();
  const goBack = useGoBack();
  const [padState, setPadState] = useState<PadState>('blank');
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(signerSchema),
    defaultValues: { signerName: '' },
  });
  const inked = padState === 'inked';
  const allowLeaving = useLeaveGuard(inked || formState.isDirty);
  const sign = useAction(async (services, signerName: string) =>
    saveSignature(services, { jobId, signerName, png: (await pad.current?.read()) ?? null }),
  );

  async function save() {
    Keyboard.dismiss();
    if (!inked) setPadState('refused');
    await handleSubmit(async ({ signerName }) => {
      if (!inked || !(await sign.run(signerName))) return;
      allowLeaving();
      toast.success(t('signature.saved'));
      goBack();
    })();
  }
  function clear() {
    pad.current?.clear();
    setPadState('blank');
  }
  return {
    control,
    save,
    clear,
    saving: formState.isSubmitting,
    padRefused: padState === 'refused',
    onDrawing: () => setPadState('inked'),
  };
}
