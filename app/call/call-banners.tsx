// Notices above every screen: a missed call, an emergency call, and notifications that are blocked.
import { Banner } from '@/components/banner';
import { openPath } from '@/lib/notifications/open-path';
import { dismissNotice, useNotices } from '@/lib/notifications/notice-store';
import { push } from '@/lib/notifications/push';
import { flashError } from '@/lib/flash';

export function CallBanners() {
  const { permission, missed, emergency, warningDismissed } = useNotices();
  const { openSettings } = push;
  return (
    <>
      {emergency && (
        <Banner tone="danger" icon="warning" message={emergency} onDismiss={() => dismissNotice('emergency')} />
      )}
      {missed && (
        <Banner
          tone="danger"
          icon={missed.type === 'voicemail' ? 'voicemail' : 'call-missed'}
          message={`${missed.title} from ${missed.body}`}
          action={{
            label: 'View',
            onPress() {
              dismissNotice('missed');
              openPath(missed.path);
            },
          }}
          onDismiss={() => dismissNotice('missed')}
        />
      )}
      {permission === 'denied' && !warningDismissed && (
        <Banner
          icon="notifications-off"
          message="Notifications are blocked, so incoming calls may be missed."
          action={
            openSettings ? { label: 'Settings', onPress: () => void openSettings().catch(flashError) } : undefined
          }
          onDismiss={() => useNotices.setState({ warningDismissed: true })}
        />
      )}
    </>
  );
}
