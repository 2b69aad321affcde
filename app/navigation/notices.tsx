// The banners above every screen: offline, a new version, and the sandbox.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { Banner } from '@/components/banner';
import { useOnline, useServer } from '@/hooks/use-workspace';
import { serverUrl } from '@/lib/api/server-address';
import { useCalling } from '@/lib/calling/store';
import { probe } from '@/lib/events/socket';
import { flashError } from '@/lib/flash';
import { applyUpdate, useUpdate } from '@/lib/website/updates';

const useSandboxNotice = create(
  persist(() => ({ dismissed: false }), { name: 'sandbox-notice', storage: createJSONStorage(() => AsyncStorage) }),
);

export const openSandbox = () => void Linking.openURL(serverUrl('/sandbox')).catch(flashError);

export function Notices() {
  const online = useOnline();
  const sandbox = useServer()?.sandbox;
  const { dismissed } = useSandboxNotice();
  const updateReady = useUpdate(({ ready }) => ready);
  const idle = useCalling(({ calls, placing }) => calls.length === 0 && !placing);

  if (!online) {
    return (
      <Banner
        icon="cloud-off"
        message="You’re offline. Calling is paused, and texts will be sent when you’re back."
        action={{ label: 'Reconnect', onPress: probe }}
      />
    );
  }
  if (updateReady && idle) {
    return (
      <Banner
        tone="primary"
        icon="refresh"
        message="A new version is ready."
        action={{ label: 'Reload', onPress: applyUpdate }}
      />
    );
  }
  if (!sandbox || dismissed) return null;
  return (
    <Banner
      tone="violet"
      icon="science"
      message="Sandbox: no real calls."
      action={{ label: 'Open sandbox', onPress: openSandbox }}
      onDismiss={() => useSandboxNotice.setState({ dismissed: true })}
    />
  );
}
