import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExerciseThumbnail } from '@/components/ExerciseFigure';
import type { ExerciseSummary } from '@/domain/exercise';
import type { Filters } from '@/domain/filters';
import { useFormat } from '@/hooks/useFormat';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { MIN_TARGET, radius, space } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { LeftOutNote, whyLeftOut } from './LeftOutNote';
import { Tag } from './Tag';
import { useSetHidden } from './useSetHidden';

interface Props {
  exercise: ExerciseSummary;
  filters: Filters;
  /** The last of its category, which closes the card. */
  isLast: boolean;
  hasThumbnail: boolean;
}

export const ExerciseRow = memo(function ExerciseRow(props: Props) {
  const { exercise, filters, isLast, hasThumbnail } = props;
  const { t } = useLingui();
  const theme = useTheme();
  const navigation = useNavigation();
  const setHidden = useSetHidden();
  const { id, name, category, isBuiltIn, isHidden } = exercise;
  const minutes = useFormat().number(exercise.suggestedMinutes);
  const leftOut = whyLeftOut(filters, exercise);
  const facts = [name, t`${minutes} min`, !isBuiltIn && t`Custom`, isHidden && t`Hidden`, leftOut];
  const Glyph = isHidden ? EyeOff : Eye;
  return (
    <View style={[styles.row, isLast && styles.last, { backgroundColor: theme.surface }]}>
      <Touchable
        role="button"
        label={facts.filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('Exercise', { id })}
        style={styles.open}
      >
        {hasThumbnail && (
          <View style={isHidden && styles.faded}>
            <ExerciseThumbnail exerciseId={id} category={category} size={MIN_TARGET + space.xs} />
          </View>
        )}
        <View style={styles.words}>
          <Text variant="label" color={isHidden ? 'muted' : 'text'}>
            {name}
          </Text>
          <View style={styles.facts}>
            <Text variant="caption" color="muted" style={styles.minutes}>{t`${minutes} min`}</Text>
            {!isBuiltIn && <Tag isStrong label={t`Custom`} />}
            {isHidden && <Tag label={t`Hidden`} />}
          </View>
          <LeftOutNote reason={leftOut} />
        </View>
      </Touchable>
      <Touchable
        role="switch"
        label={t`Hide ${name}`}
        aria-checked={isHidden}
        onPress={() => setHidden(id, !isHidden)}
        style={styles.toggle}
      >
        <View style={[styles.disc, isHidden && { backgroundColor: theme.selected }]}>
          <Glyph color={isHidden ? theme.onSelected : theme.muted} size={20} strokeWidth={2.25} />
        </View>
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.sm },
  last: {
    paddingBottom: space.sm,
    marginBottom: space.md,
    borderBottomStartRadius: radius.lg,
    borderBottomEndRadius: radius.lg,
  },
  open: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs + space.xxs,
    paddingStart: space.sm,
    borderRadius: radius.md,
  },
  faded: { opacity: 0.35 },
  words: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  // As tall as a tag, so that hiding moves nothing.
  minutes: { paddingVertical: space.xxs },
  toggle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  disc: { padding: space.sm, borderRadius: radius.pill },
});
