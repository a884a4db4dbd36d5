import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { Tappable } from '@/components/common/Tappable';
import { palette, space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useT } from '@/hooks/useT';
import { savePreferences } from '@/services/preferences';
import { PDF_SIZES, type PdfSize } from '@/types/preferences';

const ICONS: Record<PdfSize, IconName> = {
  standard: 'print-outline',
  mail: 'mail-outline',
  original: 'image-outline',
};

/** The choice is remembered for every later PDF. */
export function SizeSheet({ value, onClose }: { value: PdfSize; onClose(): void }) {
  const t = useT();
  const save = useAction(savePreferences);
  return (
    <Sheet title={t('preview.size')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('preview.size')} style={styles.choices}>
        {PDF_SIZES.map((pdfSize) => (
          <Tappable
            key={pdfSize}
            role="radio"
            aria-checked={pdfSize === value}
            onPress={() => save.run({ pdfSize }).then(onClose)}
          >
            <ListRow
              icon={ICONS[pdfSize]}
              title={t(`preview.sizes.${pdfSize}`)}
              detail={t(`preview.sizeHints.${pdfSize}`)}
              trailing={
                <Icon
                  name={pdfSize === value ? 'radio-button-on' : 'radio-button-off'}
                  size={26}
                  color={palette.steel}
                />
              }
            />
          </Tappable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ choices: { gap: space.md } });
