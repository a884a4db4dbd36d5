import type { ReactNode } from 'react';
import { Screen } from '@/components/common/Screen';
import { useCredits } from '@/hooks/useCredits';
import { useT } from '@/hooks/useT';

export function PolishFrame({ footer, children }: { footer?: ReactNode; children: ReactNode }) {
  const t = useT();
  const count = useCredits();
  return (
    <Screen
      title={t('polish.title')}
      subtitle={count === undefined ? undefined : t('polish.balance', { count })}
      footer={footer}
    >
      {children}
    </Screen>
  );
}
