import { StyleSheet, View } from 'react-native';
import { StoredImage } from '@/components/common/StoredImage';
import { Txt } from '@/components/common/Txt';
import { palette, radius } from '@/constants/theme';
import { useCompany } from '@/hooks/useCompany';
import { useT } from '@/hooks/useT';

/** The user's seal or, until there is a trade name, the dotted ring that forms leave for one. */
export function CompanySeal({ size }: { size: number }) {
  const t = useT();
  const { data: company } = useCompany();
  const square = { width: size, height: size };
  if (company?.sealPath) {
    return (
      <StoredImage
        path={company.sealPath}
        label={t('settings.company.sealOf', { name: company.tradeName })}
        style={square}
      />
    );
  }
  return (
    <View aria-hidden style={[styles.ring, square]}>
      <Txt
        color={palette.muted}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        印
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: palette.faint,
  },
});
