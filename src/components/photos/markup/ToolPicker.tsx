import { StyleSheet, View } from 'react-native';
import { buttonLooks } from '@/components/common/Button';
import { tick } from '@/components/common/haptics';
import { Icon, type IconName } from '@/components/common/Icon';
import { Tappable } from '@/components/common/Tappable';
import { Txt } from '@/components/common/Txt';
import { radius, space, TOUCH_SIZE } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import { MARK_TOOLS, type MarkTool } from '@/services/photos/markEditor';

const ICONS: Record<MarkTool, IconName> = {
  circle: 'ellipse-outline',
  arrow: 'arrow-forward',
  freehand: 'pencil',
  mask: 'square',
  adjust: 'move',
};

export function ToolPicker({ value, onChange }: { value: MarkTool; onChange(tool: MarkTool): void }) {
  const t = useT();
  const choose = (tool: MarkTool) => {
    tick();
    onChange(tool);
  };
  return (
    <View role="radiogroup" aria-label={t('photos.markup.tool')} style={styles.tools}>
      {MARK_TOOLS.map((tool) => {
        const { fill, ink } = buttonLooks[tool === value ? 'solid' : 'neutral'];
        return (
          <Tappable
            key={tool}
            role="radio"
            aria-checked={tool === value}
            style={[styles.tool, { backgroundColor: fill }]}
            onPress={() => choose(tool)}
          >
            <Icon name={ICONS[tool]} color={ink} />
            <Txt variant="tag" color={ink} numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.3}>
              {t(`photos.markup.tools.${tool}`)}
            </Txt>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', gap: space.xs },
  tool: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
});
