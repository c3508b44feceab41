import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';

import type { Category } from '@/domain/category';
import { Text } from '@/ui/Text';
import { palette, radius, space } from '@/ui/tokens';

import { CATEGORY_LOOKS } from './categories';

export function CategoryBadge({ category }: { category: Category }) {
  const { t } = useLingui();
  const { label, color, icon: Glyph } = CATEGORY_LOOKS[category];
  return (
    <View style={[styles.badge, { backgroundColor: color }]}>
      <Glyph color={palette.ink} size={14} strokeWidth={2.75} />
      <Text variant="smallLabel" style={styles.label}>
        {t(label)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.md,
  },
  label: { color: palette.ink },
});
