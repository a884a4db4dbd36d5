import { useState } from 'react';
import { Card } from '@/components/common/Card';
import { Segmented } from '@/components/common/Segmented';
import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { usePreferences } from '@/hooks/usePreferences';
import { useT } from '@/hooks/useT';
import { savePreferences } from '@/services/preferences';
import { CALENDARS, LANGUAGES } from '@/types/preferences';
import { formatDate } from '@/utils/dates';

export function LanguageCard() {
  const t = useT();
  const locale = useLocale();
  const [today] = useState(useServices().now);
  const { data: preferences } = usePreferences();
  const save = useAction(savePreferences);
  return (
    <Card title={t('settings.language.title')} icon="language-outline">
      <Segmented
        label={t('settings.language.title')}
        hideLabel
        hint={t('settings.language.hint')}
        options={[null, ...LANGUAGES].map((value) => ({
          value,
          label: t(`settings.language.${value ?? 'phone'}`),
        }))}
        value={preferences?.language ?? null}
        onChange={(language) => save.run({ language })}
      />
      {locale.language === 'ja' && (
        <Segmented
          label={t('settings.language.dates')}
          options={CALENDARS.map((calendar) => ({
            value: calendar,
            label: formatDate(today, { ...locale, calendar }),
          }))}
          value={locale.calendar}
          onChange={(calendar) => save.run({ calendar })}
        />
      )}
    </Card>
  );
}
