import { useLingui } from '@lingui/react/macro';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Platform } from 'react-native';

import { Text } from '@/ui/Text';

import { Section } from './Section';

export function DataSection() {
  const { t } = useLingui();
  return (
    <Section title={t`Your data`} icon={ShieldCheck}>
      <Text color="muted">
        {Platform.OS === 'web'
          ? t`Everything stays on this device, in this browser, with no account. Clearing this site's data erases it.`
          : t`Everything stays on this device, with no account. Deleting the app erases it.`}
      </Text>
    </Section>
  );
}
