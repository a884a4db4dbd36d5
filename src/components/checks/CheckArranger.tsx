import { View } from 'react-native';
import type { ButtonVariant } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { layout } from '@/components/common/layout';
import { Txt } from '@/components/common/Txt';
import { useAction } from '@/hooks/useAction';
import { useT } from '@/hooks/useT';
import { groupChecks } from '@/report/checkGroups';
import { moveArea, moveCheck, type Step } from '@/services/checks/moveChecks';
import type { CheckItem } from '@/types/findings';

/** Order is no part of what was signed, so nothing here asks about the signature. */
export function CheckArranger({ jobId, checks }: { jobId: string; checks: CheckItem[] }) {
  const t = useT();
  const areaMove = useAction(moveArea);
  const checkMove = useAction(moveCheck);
  return groupChecks(checks).map((group, groupIndex, groups) => {
    const name = group.area || t('checks.noArea');
    const onMove = (step: Step) => areaMove.run(jobId, group.area, step);
    return (
      <Card
        key={group.area}
        title={name}
        action={
          <Arrows name={name} index={groupIndex} count={groups.length} variant="tinted" onMove={onMove} />
        }
      >
        {group.checks.map(({ id, label }, index) => (
          <View key={id} style={layout.row}>
            <Txt style={layout.fill}>{label}</Txt>
            <Arrows
              name={label}
              index={index}
              count={group.checks.length}
              onMove={(step) => checkMove.run(jobId, id, step)}
            />
          </View>
        ))}
      </Card>
    );
  });
}

interface ArrowsProps {
  name: string;
  index: number;
  count: number;
  variant?: ButtonVariant;
  onMove(step: Step): unknown;
}

function Arrows({ name, index, count, variant, onMove }: ArrowsProps) {
  const t = useT();
  return (
    <View style={layout.row}>
      <IconButton
        icon="arrow-up"
        variant={variant}
        label={t('checks.moveUp', { name })}
        disabled={index === 0}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-down"
        variant={variant}
        label={t('checks.moveDown', { name })}
        disabled={index === count - 1}
        onPress={() => onMove(1)}
      />
    </View>
  );
}
