// Where the QR code leads a phone's browser: on to the phone app, which it tells of this server.
import { Button } from '@/components/button';
import { serverUrl } from '@/lib/api/server-address';
import { replace } from '@/lib/navigation/navigate';
import type { ScreenProps } from '@/lib/navigation/routes';
import { Door } from './door';
import { OpenInApp } from './open-in-app';

export const ConnectScreen = (_: ScreenProps<'Connect'>) => (
  <Door title="Connect the phone app" lead={`The app will offer to connect to ${serverUrl()}.`}>
    <OpenInApp prominent />
    <Button label="Stay on the website" variant="outline" onPress={() => replace('Calls')} />
  </Door>
);
