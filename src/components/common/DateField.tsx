import { useState } from 'react';
import { palette } from '@/constants/theme';
import { useViews } from '@/contexts/ServicesContext';
import { useLocale } from '@/hooks/useLocale';
import { formatLongDate } from '@/utils/dates';
import { fieldBox } from './Field';
import { Icon } from './Icon';
import { Labelled, type LabelledProps } from './Labelled';
import { layout } from './layout';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

interface DateFieldProps extends LabelledProps {
  value: number;
  onChange(instant: number): unknown;
}

export function DateField({ value, onChange, ...labelled }: DateFieldProps) {
  const { DatePicker } = useViews();
  const locale = useLocale();
  const [picking, setPicking] = useState(false);
  const date = formatLongDate(value, locale);
  const pick = (instant: number) => {
    setPicking(false);
    onChange(instant);
  };
  return (
    <Labelled {...labelled}>
      <Tappable
        aria-label={`${labelled.label}: ${date}`}
        style={fieldBox}
        onPress={() => setPicking(!picking)}
      >
        <Icon name="calendar-outline" size={20} color={palette.steelInk} />
        <Txt style={layout.fill}>{date}</Txt>
      </Tappable>
      {picking && (
        <DatePicker
          value={value}
          label={labelled.label}
          language={locale.language}
          onPick={pick}
          onDismiss={() => setPicking(false)}
        />
      )}
    </Labelled>
  );
}
