import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';

import { progressOf, type Slot } from '@/domain/wheel';
import { useFormat } from '@/hooks/useFormat';
import { Bulbs } from '@/ui/Bulbs';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';

export function Progress({ slots }: { slots: Slot[] }) {
  const { t } = useLingui();
  const format = useFormat();
  const progress = progressOf(slots);
  const done = format.number(progress.done);
  const total = format.number(progress.total);
  return (
    <View style={styles.progress}>
      <Bulbs lit={progress.done} count={progress.total} size={10} />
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
});
