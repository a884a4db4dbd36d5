import { StyleSheet, View } from 'react-native';
import { Txt } from '@/components/common/Txt';
import { palette, radius } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useT } from '@/hooks/useT';
import type { ShareLink } from '@/types/link';
import { formatDateTime } from '@/utils/dates';

export function LinkDetails({ link }: { link: ShareLink }) {
  const t = useT();
  const locale = useLocale();
  return (
    <>
      <View style={styles.well}>
        <Txt variant="detail" color={palette.steelInk} selectable>
          {link.url}
        </Txt>
      </View>
      <View>
        <Txt variant="detail" color={palette.muted}>
          {t('links.madeAt', { date: formatDateTime(link.createdAt, locale) })}
        </Txt>
        <Txt variant="label">{t('links.expiresAt', { date: formatDateTime(link.expiresAt, locale) })}</Txt>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  well: { padding: 12, borderRadius: radius.md, backgroundColor: palette.well },
});
