import { StyleSheet, View } from 'react-native';

import { useTheme } from './theme';
import { radius, space } from './tokens';

/** A row of bulbs that counts progress. Put the same in words beside it. */
export function Bulbs({ lit, count, size }: { lit: number; count: number; size: number }) {
  const theme = useTheme();
  return (
    <View aria-hidden style={styles.bulbs}>
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          style={[
            styles.bulb,
            { width: size, height: size, borderColor: theme.outline },
            index < lit && { backgroundColor: theme.primary, borderColor: theme.primary },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bulbs: { flexDirection: 'row', gap: space.xs },
  bulb: { borderWidth: 1.5, borderRadius: radius.pill },
});
