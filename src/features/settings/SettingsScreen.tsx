import { useLingui } from '@lingui/react/macro';

import { useSettings } from '@/hooks/useRead';
import { Header } from '@/ui/Header';
import { Screen } from '@/ui/Screen';

import { DataSection } from './DataSection';
import { FeedbackSection, WeekSection, WheelSection } from './PreferenceSections';
import { ResetSection } from './ResetSection';

export function SettingsScreen() {
  const { t } = useLingui();
  const settings = useSettings();
  return (
    <Screen header={<Header title={t`Settings`} />}>
      {settings && (
        <>
          <WheelSection preferences={settings} />
          <WeekSection preferences={settings} />
          <FeedbackSection preferences={settings} />
          <DataSection />
          <ResetSection />
        </>
      )}
    </Screen>
  );
}
