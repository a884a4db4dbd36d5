import { Notice } from '@/components/common/Notice';
import { Txt } from '@/components/common/Txt';
import { palette } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import { differingFacts } from '@/services/polish/facts';

export function FactNotice({ draft, result }: { draft: string; result: string }) {
  const t = useT();
  const facts = differingFacts(draft, result);
  const sides = (['dropped', 'added', 'reordered'] as const).filter((side) => facts[side].length > 0);

  if (sides.length === 0) return <Notice tone="green" message={t('polish.facts.same')} />;
  return (
    <Notice tone="amber" message={t('polish.facts.differ')}>
      {sides.map((side) => (
        <Txt key={side} variant="label" color={palette.amberInk}>
          {t(`polish.facts.${side}`, { facts: facts[side].join(' · ') })}
        </Txt>
      ))}
    </Notice>
  );
}
