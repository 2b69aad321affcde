// Shown while there is a token but neither the server nor the cache has said whose it is.
import { useEffect, useState } from 'react';
import { Empty, Loading } from '@/components/states';
import { signOut } from '@/lib/session/lifecycle';

const PATIENCE_MS = 6000;

export function Connecting() {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!slow) return <Loading />;
  return (
    <Empty
      icon="cloud-off"
      tone="neutral"
      title="Waiting for the server"
      message="Check your connection. The app opens by itself as soon as the server answers."
      action={{ label: 'Sign out', onPress: () => void signOut({ anyway: true }) }}
    />
  );
}
