import { useLingui } from '@lingui/react/macro';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { activeFilters, type Filters } from '@/domain/filters';
import { useWorkout } from '@/hooks/services';
import { useFormat } from '@/hooks/useFormat';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { radius } from '@/ui/tokens';

import { FilterSheet } from './FilterSheet';

export function FilterButton({
  filters,
  matchingCount,
}: {
  filters: Filters;
  matchingCount: number;
}) {
  const { t } = useLingui();
  const theme = useTheme();
  const format = useFormat();
  const isBusy = useWorkout((state) => !state.matches('idle'));
  const [isOpen, setIsOpen] = useState(false);
  const isFiltering = activeFilters(filters).length > 0;
  const count = format.number(activeFilters(filters).length);
  return (
    <View>
      <IconButton
        icon={SlidersHorizontal}
        label={isFiltering ? t`Filters, ${count} on` : t`Filters`}
        variant={isFiltering ? 'selected' : 'secondary'}
        disabled={isBusy}
        onPress={() => setIsOpen(true)}
      />
      {isFiltering && (
        <View
          aria-hidden
          style={[styles.badge, { backgroundColor: theme.primary, borderColor: theme.ground }]}
        >
          <Text variant="smallLabel" color="onPrimary" maxScale={1}>
            {count}
          </Text>
        </View>
      )}
      {isOpen && (
        <FilterSheet
          filters={filters}
          matchingCount={matchingCount}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -4,
    end: -4,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
});
