// Takes a server's address, and keeps it once a phone system has answered there.
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Button } from '@/components/button';
import { Field } from '@/components/field';
import { findServer } from '@/lib/api/find-server';
import { queryClient } from '@/lib/api/query-client';
import { saveServerAddress } from '@/lib/api/server-address.native';

export function ServerForm({ suggested = '', onSaved }: { suggested?: string; onSaved?: () => void }) {
  const [typed, setTyped] = useState(suggested);
  const connect = useMutation({
    mutationFn: async () => saveServerAddress(await findServer(typed)),
    onSuccess: () => {
      void queryClient.resetQueries();
      onSaved?.();
    },
  });
  return (
    <>
      <Field
        label="Server address"
        placeholder="phone.example.com"
        hint="Or open Profile on the website, and scan the code under Phone app with your camera."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
        error={connect.error?.message}
        onSubmitEditing={() => connect.mutate()}
      />
      <Button label="Connect" busy={connect.isPending} onPress={() => connect.mutate()} />
    </>
  );
}
