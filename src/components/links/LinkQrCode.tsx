import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Txt } from '@/components/common/Txt';
import { palette, space } from '@/constants/theme';
import { useT } from '@/hooks/useT';

const QR_SIZE = 168;

export function LinkQrCode({ url }: { url: string }) {
  const t = useT();
  return (
    <View style={styles.group}>
      <View accessible role="img" aria-label={t('links.qrCode')} style={styles.quietZone}>
        <QRCode value={url} size={QR_SIZE} color={palette.paperInk} backgroundColor={palette.paper} />
      </View>
      <Txt variant="detail" color={palette.muted} centered>
        {t('links.qrHint')}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { alignItems: 'center' },
  quietZone: { padding: space.md, backgroundColor: palette.paper },
});
