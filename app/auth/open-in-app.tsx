// Hands a link over to the phone app. A self-hosted server can't be among the app's verified domains, so mailed
// links open the website first.
import { Button } from '@/components/button';
import { useWide } from '@/hooks/use-layout';
import { serverUrl } from '@/lib/api/server-address';
import { APP_SCHEME } from '@/shared/push';

export interface OpenInAppProps {
  prominent?: boolean;
  then?: { next: 'Register' | 'ResetPassword'; token: string };
}

export function OpenInApp({ prominent, then }: OpenInAppProps) {
  if (useWide() && !prominent) return null;
  const link = `${APP_SCHEME}://app/connect?${new URLSearchParams({ server: serverUrl(), ...then })}`;
  return (
    <Button
      label="Open in the phone app"
      variant={prominent ? 'solid' : 'plain'}
      onPress={() => location.assign(link)}
    />
  );
}
