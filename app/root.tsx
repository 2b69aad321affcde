// The whole app: its providers, and the choice between the door and the workspace.
import { QueryClientProvider } from '@tanstack/react-query';
import { FontDisplay, useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import inter300 from '@/assets/fonts/inter-300.ttf';
import inter400 from '@/assets/fonts/inter-400.ttf';
import inter500 from '@/assets/fonts/inter-500.ttf';
import inter600 from '@/assets/fonts/inter-600.ttf';
import inter700 from '@/assets/fonts/inter-700.ttf';
import { ConfirmHost } from '@/components/confirm';
import { FlashHost } from '@/components/flash-host';
import { SystemTheme, useTheme } from '@/hooks/use-theme';
import { queryClient } from '@/lib/api/query-client';
import { standingOf, useSession } from '@/lib/session/store';
import { AppFrame } from './app-frame';
import { Connecting } from './auth/connecting';
import { CallLayer } from './call/call-layer';
import { Boundary } from './navigation/boundary';
import { Navigator } from './navigation/navigator';
import { WorkspaceLayout } from './navigation/workspace-layout';

const face = (uri: number) => ({ uri, display: FontDisplay.SWAP });
const FONTS = {
  'Inter-300': face(inter300),
  'Inter-400': face(inter400),
  'Inter-500': face(inter500),
  'Inter-600': face(inter600),
  'Inter-700': face(inter700),
};

function Content() {
  const standing = useSession(standingOf);
  const restored = useSession((state) => state.restored);
  const unconfirmed = useSession(({ token, session }) => token !== null && session === null);
  if (!restored) return null;
  if (unconfirmed) return <Connecting />;
  if (standing !== 'member') return <Navigator key={standing} />;
  return (
    <CallLayer>
      <Boundary>
        <WorkspaceLayout>
          <Navigator />
        </WorkspaceLayout>
      </Boundary>
    </CallLayer>
  );
}

function Page() {
  const { top, left, right } = useSafeAreaInsets();
  const { page } = useTheme();
  return (
    <View style={{ flex: 1, backgroundColor: page, paddingTop: top, paddingLeft: left, paddingRight: right }}>
      <StatusBar style="auto" />
      <Boundary>
        <Content />
      </Boundary>
      <ConfirmHost />
      <FlashHost />
    </View>
  );
}

export function Root() {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  return (
    <AppFrame ready={useSession((state) => state.restored)} fontsLoaded={fontsLoaded || fontError !== null}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <SystemTheme>
            <Page />
          </SystemTheme>
        </QueryClientProvider>
      </SafeAreaProvider>
    </AppFrame>
  );
}
