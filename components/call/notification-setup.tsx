// Turning notifications on: a banner that offers it, and a settings row that says how things stand.
import { Banner } from '@/components/banner';
import { SettingRow } from '@/components/setting-row';
import { flashError } from '@/lib/flash';
import { type Permission, useNotices } from '@/lib/notifications/notice-store';
import { push } from '@/lib/notifications/push';

const ask = () => void push.ask().catch(flashError);

export function NotificationOffer() {
  const offered = useNotices(({ permission, offerDismissed }) => permission === 'unasked' && !offerDismissed);
  if (!offered) return null;
  return (
    <Banner
      tone="primary"
      icon="notifications"
      message="Ring even when the app is out of sight."
      action={{ label: 'Turn on', onPress: ask }}
      onDismiss={() => useNotices.setState({ offerDismissed: true })}
    />
  );
}

const STANDINGS: Record<Permission, [value: string, explanation: string]> = {
  granted: ['On', 'This device rings while the app is open.'],
  denied: ['Blocked', 'Incoming calls may be missed. Allow notifications in the settings for this app or site.'],
  unasked: ['Off', 'Turn them on, so that calls reach you while the app is out of sight.'],
  unsupported: ['Unavailable', 'They need a secure address. On an iPhone, add this site to the Home Screen first.'],
};

export function NotificationSetup() {
  const { permission, wakeable } = useNotices();
  if (!permission) return null;
  const [value, explanation] = STANDINGS[permission];
  const { openSettings } = push;
  const toSettings = openSettings ? () => void openSettings().catch(flashError) : undefined;
  return (
    <SettingRow
      icon={permission === 'granted' ? 'notifications' : 'notifications-off'}
      tone={permission === 'granted' ? 'success' : 'warning'}
      title="Notifications on this device"
      subtitle={wakeable ? 'This device rings even while the app is closed.' : explanation}
      value={value}
      onPress={permission === 'unasked' ? ask : toSettings}
    />
  );
}
