import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from './theme';
import { radius, space } from './tokens';

export function Card({ style, ...rest }: ViewProps) {
  return <View style={[styles.card, { backgroundColor: useTheme().surface }, style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.lg, padding: space.lg, gap: space.md },
});
