import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { ExerciseFigure } from '@/components/ExerciseFigure';
import { MINUTE_MS } from '@/domain/dates';
import { cueAt, type Timer } from '@/domain/timer';
import { useWorkout } from '@/hooks/services';
import { bulbsPath, centredViewBox } from '@/ui/polar';
import { useTheme } from '@/ui/theme';
import { palette } from '@/ui/tokens';

const BULBS = 30;
const RIM_SHARE = 0.06;

function Rim({ suggestedMs, diameter }: { suggestedMs: number; diameter: number }) {
  const theme = useTheme();
  const share = useWorkout(({ context }) => Math.min(1, context.elapsedMs / suggestedMs));
  const width = diameter * RIM_SHARE;
  const radius = (diameter - width) / 2;
  const circumference = 2 * Math.PI * radius;
  const bulbs = (shown: number) => bulbsPath(BULBS, radius, width * 0.19, shown);
  return (
    <Svg aria-hidden width={diameter} height={diameter} viewBox={centredViewBox(diameter)}>
      <Circle r={diameter / 2} fill={theme.rim} />
      <Path d={bulbs(BULBS)} fill={theme.unlitBulb} />
      <Circle
        r={radius}
        fill="none"
        stroke={palette.gold}
        strokeWidth={width * 0.68}
        strokeLinecap="round"
        strokeDasharray={[share * circumference, circumference]}
        transform="rotate(-90)"
      />
      <Path d={bulbs(Math.round(share * BULBS))} fill={palette.white} />
    </Svg>
  );
}

/** The figure, in a rim of bulbs that light up toward the suggested time. */
export function TimerRing({ timer, diameter }: { timer: Timer; diameter: number }) {
  const suggestedMs = timer.suggestedMinutes * MINUTE_MS;
  const isSecondSide = useWorkout(
    ({ context }) => timer.isOneSided && cueAt(timer, context.elapsedMs) !== null,
  );
  return (
    <View style={styles.ring}>
      <Rim suggestedMs={suggestedMs} diameter={diameter} />
      <View style={styles.figure}>
        <ExerciseFigure
          exerciseId={timer.exerciseId}
          name={timer.exerciseName}
          category={timer.category}
          size={diameter * (1 - 2 * RIM_SHARE)}
          paused={timer.pausedAt !== null}
          mirrored={isSecondSide}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  figure: { position: 'absolute' },
});
