import { useLingui } from '@lingui/react/macro';
import Feather from 'lucide-react-native/icons/feather';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { findBuiltIn } from '@/catalogue/catalogue';
import { useFormat } from '@/hooks/useFormat';
import { Card } from '@/ui/Card';
import type { Icon } from '@/ui/icon';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';

function Note({ icon: Glyph, title, text }: { icon: Icon; title: string; text: string }) {
  return (
    <View style={styles.row}>
      <View style={styles.marker}>
        <Glyph color={useTheme().primary} size={22} strokeWidth={2.25} />
      </View>
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        <Text color="muted">{text}</Text>
      </View>
    </View>
  );
}

/** How to do a built-in exercise. Nothing for a custom one. */
export function ExerciseGuide({ exerciseId }: { exerciseId: string | null }) {
  const { t } = useLingui();
  const theme = useTheme();
  const format = useFormat();
  const guide = findBuiltIn(exerciseId);
  if (!guide) return null;
  return (
    <>
      <Card>
        <Text variant="heading" headingLevel={2}>{t`How to do it`}</Text>
        <View role="list" style={styles.steps}>
          {guide.steps.map((step, index) => (
            <View key={step} role="listitem" style={styles.row}>
              <View aria-hidden style={[styles.marker, { backgroundColor: theme.well }]}>
                <Text variant="smallLabel" maxScale={1.4}>
                  {format.number(index + 1)}
                </Text>
              </View>
              <Text testID="exercise-step" style={styles.words}>
                {step}
              </Text>
            </View>
          ))}
        </View>
      </Card>
      <Card>
        <Note icon={Timer} title={t`Pace`} text={guide.pace} />
        <Note icon={TriangleAlert} title={t`Common mistake`} text={guide.mistake} />
        <Note icon={Feather} title={t`Make it easier`} text={guide.easier} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  steps: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  marker: {
    width: 26,
    height: 26,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: { flex: 1 },
});
