import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_LOOKS } from '@/components/categories';
import type { Statistics } from '@/data/statistics';
import { useFormat } from '@/hooks/useFormat';
import { Card } from '@/ui/Card';
import { Bars } from '@/ui/chart/Bars';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { useFontScale } from '@/ui/typography';

const BAND_HEIGHT = 44;

export function TopChart({ topExercises }: Pick<Statistics, 'topExercises'>) {
  const { t } = useLingui();
  const format = useFormat();
  const scale = useFontScale();
  // Each bar is centred in its band, so the plot moves down to sit under the names.
  const plotShift = { transform: [{ translateY: 8 * scale }] };
  return (
    <Card>
      <Text variant="heading" headingLevel={2}>{t`Top exercises`}</Text>
      <View>
        <View style={[StyleSheet.absoluteFill, plotShift]}>
          <Bars
            horizontal
            thickness={12}
            bars={topExercises.map(({ logCount, category }) => ({
              value: logCount,
              color: CATEGORY_LOOKS[category].color,
            }))}
          />
        </View>
        <View role="list">
          {topExercises.map(({ exerciseName, category, logCount }) => {
            const isShared =
              topExercises.filter((each) => each.exerciseName === exerciseName).length > 1;
            const categoryName = t(CATEGORY_LOOKS[category].label);
            return (
              <View
                key={category + exerciseName}
                testID="top-exercise"
                role="listitem"
                accessible
                style={[styles.row, { height: BAND_HEIGHT * scale }]}
              >
                <Text variant="caption" numberOfLines={1}>
                  {isShared ? t`${categoryName}: ${exerciseName}` : exerciseName}
                </Text>
                <Text variant="label" size={14} style={styles.count}>
                  {format.number(logCount)}
                </Text>
              </View>
            );
          })}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: space.md },
  count: { flexShrink: 0 },
});
