import { useLingui } from '@lingui/react/macro';

import { Header } from '@/ui/Header';
import { Screen } from '@/ui/Screen';

export function StatisticsScreen() {
  const { t } = useLingui();
  return <Screen header={<Header title={t`Statistics`} />} />;
}
