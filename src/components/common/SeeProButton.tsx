import { useSeePro } from '@/hooks/useSeePro';
import { useT } from '@/hooks/useT';
import { Button } from './Button';

export function SeeProButton() {
  const t = useT();
  const seePro = useSeePro();
  return <Button label={t('common.seePro')} icon="ribbon-outline" onPress={seePro} />;
}
