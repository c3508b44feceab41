import { msg } from '@lingui/core/macro';

/** The wording of the filters that go by an exercise's tags. */
export const FILTER_LABELS = {
  onlyQuiet: { label: msg`Quiet`, hint: msg`No jumping` },
  onlyStanding: { label: msg`Standing`, hint: msg`No getting down on the floor` },
  onlyEasyOnKnees: { label: msg`Easy on knees`, hint: msg`No kneeling, jumping or deep bends` },
};
