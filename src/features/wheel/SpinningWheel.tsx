import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { cubicBezier } from 'react-native-reanimated';

import { normalisedAngle, segmentAngle, SPIN_EASING, SPIN_MS, type Direction } from '@/domain/spin';
import type { Slot } from '@/domain/wheel';
import { useWorkout } from '@/hooks/services';

import { SegmentLabel } from './SegmentLabel';
import { Spotlight } from './Spotlight';
import { useFling } from './useFling';
import { WheelFace } from './WheelFace';
import { POINTER_OVERHANG, WheelFittings } from './WheelFittings';

const EASE_OUT = cubicBezier(...SPIN_EASING);

interface Props {
  slots: Slot[];
  diameter: number;
  onFling: (direction: Direction) => void;
}

export function SpinningWheel({ slots, diameter, onFling }: Props) {
  const { t } = useLingui();
  const rotation = useWorkout(({ context }) => context.rotation);
  const isAnimated = useWorkout(({ context }) => context.isAnimated);
  const isAtRest = useWorkout((state) => !state.matches('spin'));
  const litPosition = useWorkout((state) =>
    state.hasTag('lit') ? state.context.result?.position : undefined,
  );
  const { gesture, tugStyle } = useFling(diameter, isAtRest, onFling);

  // Labels turn upright behind the timer, never while the wheel is being watched.
  const [uprightAt, setUprightAt] = useState(rotation);
  if (isAtRest && uprightAt !== rotation) setUprightAt(rotation);

  const size = { width: diameter, height: diameter };
  return (
    <View style={[styles.wheel, size, { marginTop: diameter * POINTER_OVERHANG }]}>
      <GestureDetector gesture={gesture}>
        {/* Clipped, or the corners of the turning square would make the page scroll. */}
        <View style={[size, styles.clip, { borderRadius: diameter / 2 }]}>
          <Animated.View style={tugStyle}>
            {/* A CSS transition runs off the main thread, so a busy script drops no frame. */}
            <Animated.View
              style={{
                transform: [{ rotate: `${rotation}deg` }],
                transitionProperty: 'transform',
                transitionDuration: isAnimated ? SPIN_MS : 0,
                transitionTimingFunction: EASE_OUT,
              }}
            >
              <WheelFace slots={slots} diameter={diameter} />
              <View
                role="list"
                aria-label={t`Exercises on the wheel`}
                style={StyleSheet.absoluteFill}
              >
                {slots.map((slot) => (
                  <SegmentLabel
                    key={slot.position}
                    slot={slot}
                    slotCount={slots.length}
                    diameter={diameter}
                    isFlipped={
                      normalisedAngle(segmentAngle(slot.position, slots.length) + uprightAt) > 180
                    }
                  />
                ))}
              </View>
              {litPosition !== undefined && (
                <Spotlight position={litPosition} slotCount={slots.length} diameter={diameter} />
              )}
            </Animated.View>
          </Animated.View>
        </View>
      </GestureDetector>
      <WheelFittings diameter={diameter} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Angles are clockwise in every language.
  wheel: { direction: 'ltr' },
  clip: { overflow: 'hidden' },
});
