import { onDay } from '@/device/views/onDay';
import { translator } from '@/locales';
import type { DatePickerProps } from '@/services/ports/views';
import dayjs from 'dayjs';
import { useState } from 'react';
import { SystemDialog } from '../../panel/SystemDialog';

export function DatePicker({ value, label, language, onPick, onDismiss }: DatePickerProps) {
  const t = translator(language);
  const [day, setDay] = useState(dayjs(value).format('YYYY-MM-DD'));
  return (
    <SystemDialog title={label} onDismiss={onDismiss}>
      <form action={() => onPick(onDay(value, dayjs(day).toDate()))}>
        <input
          type="date"
          required
          min="1900-01-01"
          max="2100-12-31"
          aria-label={label}
          value={day}
          onChange={({ target }) => setDay(target.value)}
        />
        <div className="dev-buttons">
          <button type="button" onClick={onDismiss}>
            {t('common.cancel')}
          </button>
          <button className="dev-primary">{t('common.done')}</button>
        </div>
      </form>
    </SystemDialog>
  );
}
