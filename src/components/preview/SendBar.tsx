import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { layout } from '@/components/common/layout';
import { Notice } from '@/components/common/Notice';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Tappable } from '@/components/common/Tappable';
import { Txt } from '@/components/common/Txt';
import { palette, radius, space, TOUCH_SIZE } from '@/constants/theme';
import { usePreferences } from '@/hooks/usePreferences';
import { usePrintedPdf, type Printable } from '@/hooks/usePrintedPdf';
import { useT } from '@/hooks/useT';
import { formatBytes } from '@/utils/bytes';
import { SizeSheet } from './SizeSheet';

interface SendBarProps extends Printable {
  /** True while a newer plan is on its way, so that the old file can't be sent. */
  outdated?: boolean;
  /** Given for a long document, whose printing then shows a progress bar with Cancel. */
  onCancel?: () => void;
}

/** Prints the plan, shows how large the file is, and shares it. */
export function SendBar({ outdated, onCancel, ...printable }: SendBarProps) {
  const t = useT();
  const size = usePreferences().data?.pdfSize;
  const { file, fraction, error, retry, share } = usePrintedPdf(printable, size);
  const [choosingSize, setChoosingSize] = useState(false);
  const printing = !file && !error;

  if (!size) return null;
  if (printing && onCancel)
    return <ProgressBar label={t('preview.making')} fraction={fraction} onCancel={onCancel} />;
  return (
    <>
      {!!error && <Notice tone="red" message={error} />}
      {file?.overMailTarget && <Notice tone="amber" message={t('preview.overMailTarget')} />}
      <View style={styles.bar}>
        <Tappable
          accessibilityHint={t('preview.size')}
          style={[layout.row, styles.size]}
          onPress={() => setChoosingSize(true)}
        >
          <View style={layout.fill}>
            <Txt variant="tag" color={palette.mutedInk}>
              {t(`preview.sizes.${size}`)}
            </Txt>
            {!error && (
              <Txt variant="label">
                {file
                  ? formatBytes(file.byteSize)
                  : t('preview.percentMade', { percent: Math.round(fraction * 100) })}
              </Txt>
            )}
          </View>
          <Icon name="chevron-up" size={18} color={palette.mutedInk} />
        </Tappable>
        {error ? (
          <Button label={t('common.retry')} icon="refresh" style={layout.fill} onPress={retry} />
        ) : (
          <Button
            label={t('preview.share')}
            icon="share-outline"
            busy={printing || outdated}
            style={layout.fill}
            onPress={share}
          />
        )}
      </View>
      {choosingSize && <SizeSheet value={size} onClose={() => setChoosingSize(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.sm },
  size: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 12,
    borderRadius: radius.lg,
    backgroundColor: palette.well,
  },
});
