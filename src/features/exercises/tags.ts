import { msg } from '@lingui/core/macro';

import { FILTER_LABELS } from '@/components/filterLabels';

export const TAGS = [
  { name: 'isQuiet', ...FILTER_LABELS.onlyQuiet },
  { name: 'isStanding', ...FILTER_LABELS.onlyStanding },
  { name: 'isEasyOnKnees', ...FILTER_LABELS.onlyEasyOnKnees },
  { name: 'isOneSided', label: msg`One-sided`, hint: msg`The timer says when to switch sides` },
] as const;
