import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';

import { progressOf, type Slot } from '@/domain/wheel';
import { useFormat } from '@/hooks/useFormat';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';

export function Progress({ slots }: { slots: Slot[] }) {
  const { t } = useLingui();
  const theme = useTheme();
  const format = useFormat();
  const progress = progressOf(slots);
  const done = format.number(progress.done);
  const total = format.number(progress.total);
  return (
    <View style={styles.progress}>
      <View aria-hidden style={styles.bulbs}>
        {Array.from({ length: progress.total }, (_, index) => (
          <View
            key={index}
            style={[
              styles.bulb,
              index < progress.done
                ? { backgroundColor: theme.primary, borderColor: theme.primary }
                : { borderColor: theme.outline },
            ]}
          />
        ))}
      </View>
      <Text variant="label">{t`${done} of ${total} done`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.md,
  },
  bulbs: { flexDirection: 'row', gap: space.xs },
  bulb: { width: 10, height: 10, borderWidth: 1.5, borderRadius: radius.pill },
});
