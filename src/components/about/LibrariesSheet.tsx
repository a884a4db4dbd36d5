import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { Txt } from '@/components/common/Txt';
import libraries from '@/constants/licences.generated.json';
import { palette, space } from '@/constants/theme';
import { useT } from '@/hooks/useT';

export function LibrariesSheet({ onClose }: { onClose(): void }) {
  const t = useT();
  const [openName, setOpenName] = useState<string>();
  return (
    <Sheet title={t('about.licences.libraries')} scroll={false} onClose={onClose}>
      <FlashList
        data={libraries}
        extraData={openName}
        keyExtractor={({ name }) => name}
        renderItem={({ item: { name, licence, text } }) => (
          <View style={styles.library}>
            <ListRow
              title={name}
              detail={licence}
              trailing={
                <Icon
                  name={name === openName ? 'chevron-up' : 'chevron-down'}
                  size={18}
                  color={palette.muted}
                />
              }
              onPress={() => setOpenName(name === openName ? undefined : name)}
            />
            {name === openName && (
              <Txt variant="detail" color={palette.mutedInk}>
                {text}
              </Txt>
            )}
          </View>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  library: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
