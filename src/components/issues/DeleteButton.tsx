import { IconButton } from '@/components/common/IconButton';
import { useAsk } from '@/hooks/useAsk';
import { useT } from '@/hooks/useT';

interface DeleteButtonProps {
  subject: 'issues' | 'checks' | 'signature';
  /** Runs once the user has confirmed. */
  onDelete(): unknown;
}

export function DeleteButton({ subject, onDelete }: DeleteButtonProps) {
  const t = useT();
  const ask = useAsk();
  async function confirmDelete() {
    const confirmed = await ask({
      title: t(`${subject}.removeQuestion`),
      message: t(`${subject}.removeWarning`),
      confirm: t('common.delete'),
      destructive: true,
    });
    if (confirmed) onDelete();
  }
  return (
    <IconButton
      icon="trash-outline"
      variant="danger"
      label={t(`${subject}.remove`)}
      onPress={confirmDelete}
    />
  );
}
