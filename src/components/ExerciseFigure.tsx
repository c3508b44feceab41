import { View } from 'react-native';

import type { Category } from '@/domain/category';
import { palette, radius } from '@/ui/tokens';

import { CATEGORY_LOOKS } from './categories';

interface Props {
  exerciseId: string | null;
  category: Category;
  size: number;
}

function CategoryTile({ category, size, round }: Props & { round?: boolean }) {
  const { color, icon: Glyph } = CATEGORY_LOOKS[category];
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: color,
        borderRadius: round ? radius.pill : size * 0.3,
      }}
    >
      <Glyph color={palette.ink} size={size * 0.45} />
    </View>
  );
}

/** A still for lists, on its category's colour. A custom exercise shows the category's icon. */
export const ExerciseThumbnail = (props: Props) => <CategoryTile {...props} />;

/** The moving figure, on a disc of its category's colour. */
export const ExerciseFigure = (
  props: Props & { name: string; paused?: boolean; mirrored?: boolean },
) => <CategoryTile {...props} round />;
