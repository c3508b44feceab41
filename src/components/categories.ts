import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flower from 'lucide-react-native/icons/flower-2';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Scale from 'lucide-react-native/icons/scale';
import Spline from 'lucide-react-native/icons/spline';
import Target from 'lucide-react-native/icons/target';
import Zap from 'lucide-react-native/icons/zap';

import type { Category } from '@/domain/category';
import type { Icon } from '@/ui/icon';
import { palette } from '@/ui/tokens';

interface CategoryLook {
  label: MessageDescriptor;
  /** The same in both themes, and always under `palette.ink`. */
  color: string;
  icon: Icon;
}

export const CATEGORY_LOOKS: Record<Category, CategoryLook> = {
  cardio: { label: msg`Cardio`, color: palette.coral, icon: HeartPulse },
  strength: { label: msg`Strength`, color: palette.orange, icon: Dumbbell },
  core: { label: msg`Core`, color: palette.lemon, icon: Target },
  hiit: { label: msg`HIIT`, color: palette.pink, icon: Zap },
  flexibility: { label: msg`Flexibility`, color: palette.mint, icon: Spline },
  yoga: { label: msg`Yoga`, color: palette.lavender, icon: Flower },
  balance: { label: msg`Balance`, color: palette.sky, icon: Scale },
  full_body: { label: msg`Full body`, color: palette.lime, icon: PersonStanding },
};
