import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { layout } from '@/components/common/layout';
import { useT } from '@/hooks/useT';
import { DeleteButton } from './DeleteButton';

interface EditorFooterProps {
  subject: 'issues' | 'checks';
  saving: boolean;
  onSave(): unknown;
  /** Left out for something that hasn't been saved yet. */
  onDelete?: () => unknown;
}

export function EditorFooter({ subject, saving, onSave, onDelete }: EditorFooterProps) {
  const t = useT();
  return (
    <View style={layout.row}>
      {onDelete && <DeleteButton subject={subject} onDelete={onDelete} />}
      <Button label={t('common.save')} busy={saving} style={layout.fill} onPress={onSave} />
    </View>
  );
}
