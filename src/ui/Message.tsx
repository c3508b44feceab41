import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Icon } from './icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { palette, radius, space } from './tokens';

interface Props {
  icon: Icon;
  title: string;
  detail?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** An empty or error state. */
export function Message({ icon: Glyph, title, detail, children }: Props) {
  const theme = useTheme();
  return (
    <View style={styles.message}>
      <View style={[styles.badge, { backgroundColor: theme.rim }]}>
        <Glyph color={palette.gold} size={34} strokeWidth={2.25} />
      </View>
      <Text variant="heading" centered>
        {title}
      </Text>
      {detail && (
        <Text color="muted" centered>
          {detail}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
  },
  badge: { padding: 20, borderRadius: radius.pill },
});
