import { useLingui } from '@lingui/react/macro';
import Flag from 'lucide-react-native/icons/flag';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useState } from 'react';

import { useServices, useWorkout } from '@/hooks/services';
import { Button, buttonInRow, ButtonRow } from '@/ui/Button';
import { ConfirmDialog } from '@/ui/ConfirmDialog';

interface Props {
  canSpin: boolean;
  hasSession: boolean;
  onSpin: () => void;
}

export function WheelControls({ canSpin, hasSession, onSpin }: Props) {
  const { t } = useLingui();
  const { workout } = useServices();
  const isBusy = useWorkout((state) => !state.matches('idle'));
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  return (
    <>
      <Button variant="primary" label={t`Spin`} disabled={isBusy || !canSpin} onPress={onSpin} />
      <ButtonRow>
        <Button
          label={t`Shuffle`}
          icon={Shuffle}
          disabled={isBusy || !canSpin}
          onPress={() => workout.send({ type: 'SHUFFLE' })}
          style={buttonInRow}
        />
        <Button
          label={t`End session`}
          icon={Flag}
          disabled={isBusy || !hasSession}
          onPress={() => setIsConfirmingEnd(true)}
          style={buttonInRow}
        />
      </ButtonRow>
      {isConfirmingEnd && (
        <ConfirmDialog
          title={t`End this session?`}
          message={t`What you did stays in your history. The marks are cleared and you get a fresh wheel.`}
          confirmLabel={t`End session`}
          onCancel={() => setIsConfirmingEnd(false)}
          onConfirm={() => {
            setIsConfirmingEnd(false);
            workout.send({ type: 'END_SESSION' });
          }}
        />
      )}
    </>
  );
}
