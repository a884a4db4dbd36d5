import { SHARE_LIFETIME_DAYS } from '@tsuzuri/contract';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { useT } from '@/hooks/useT';

/** What a link is, for a job that has none. */
export function LinkIntro() {
  const t = useT();
  return (
    <Card title={t('links.intro.title')}>
      <ListRow icon="globe-outline" title={t('links.intro.noApp')} detail={t('links.intro.noAppDetail')} />
      <ListRow
        icon="time-outline"
        title={t('links.intro.expiry', { days: SHARE_LIFETIME_DAYS })}
        detail={t('links.intro.expiryDetail')}
      />
      <ListRow
        icon="shield-checkmark-outline"
        title={t('links.intro.privacy')}
        detail={t('links.intro.privacyDetail')}
      />
    </Card>
  );
}
