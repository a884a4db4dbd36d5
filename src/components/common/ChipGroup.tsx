import { View } from 'react-native';
import { Chip } from './Chip';
import type { IconName } from './Icon';
import { Labelled, type LabelledProps } from './Labelled';
import { layout } from './layout';

interface ChipGroupProps<Value> extends LabelledProps {
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | undefined;
  onChange(value: Value): unknown;
}

export function ChipGroup<Value>({ options, value, onChange, ...labelled }: ChipGroupProps<Value>) {
  return (
    <Labelled {...labelled}>
      <View role="radiogroup" aria-label={labelled.label} style={layout.wrap}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Labelled>
  );
}
