import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/common/Notice';
import { StoredImage } from '@/components/common/StoredImage';
import { Txt } from '@/components/common/Txt';
import { palette, radius } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useT } from '@/hooks/useT';
import type { Signing } from '@/services/signature/loadSigning';
import { formatDate, formatDateTime } from '@/utils/dates';

export function SignedBlock({ signing }: { signing: Signing }) {
  const t = useT();
  const locale = useLocale();
  const { signerName, signedAt, textUpdatedAt, changed } = signing;
  return (
    <>
      <View style={styles.frame}>
        <StoredImage
          path={signing.imagePath}
          label={t('signature.imageOf', { name: signerName })}
          style={styles.drawing}
        />
      </View>
      <View>
        <Txt variant="label">{signerName}</Txt>
        <Txt variant="detail" color={palette.muted}>
          {formatDateTime(signedAt, locale)}
        </Txt>
        {textUpdatedAt !== null && (
          <Txt variant="detail" color={palette.muted}>
            {t('signature.textUpdated', { date: formatDate(textUpdatedAt, locale) })}
          </Txt>
        )}
      </View>
      {changed && <Notice tone="amber" message={t('signature.changed')} />}
    </>
  );
}

const styles = StyleSheet.create({
  drawing: { height: 88 },
  frame: {
    padding: 12,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.paper,
  },
});
