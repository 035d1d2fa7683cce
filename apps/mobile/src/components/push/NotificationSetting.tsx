// The Profile's switch for notifications, and a note when the device won't show them.
import { isManager } from '@campus-safety/domain';
import type { ReactElement } from 'react';
import { SwitchRow } from '@/components/form/SwitchRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useProfile } from '@/hooks/useProfile';
import { saveRecord, useAction } from '@/hooks/useSave';
import { registerDevice } from '@/services/push/push.service';
import { usePushStore } from '@/store/push.store';

export function NotificationSetting(): ReactElement {
  const user = useProfile();
  const isDenied = usePushStore(state => state.isDenied);
  const [turn] = useAction((isOn: boolean) =>
    saveRecord('users', user.id, {
      notifications_enabled: isOn,
      ...(!isOn && { push_token: null }),
    })
  );
  // Some browsers show their prompt only after a press.
  const [askAgain] = useAction(() => registerDevice(user.id));
  return (
    <Card>
      <SwitchRow
        label="Notifications"
        hint={
          isManager(user)
            ? 'When someone reports a critical issue'
            : 'Only managers are notified, of critical issues'
        }
        value={user.notifications_enabled}
        onChange={turn}
      />
      {isManager(user) && user.notifications_enabled && isDenied && (
        <Notice
          tone="amber"
          icon="notifications-off"
          message="This device doesn’t allow notifications, so critical issues show only inside the app. You can allow them in its settings."
        >
          <Button label="Check again" variant="secondary" compact onPress={() => askAgain()} />
        </Notice>
      )}
    </Card>
  );
}
