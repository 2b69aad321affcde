// The workspace's connectors and webhooks.
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { Group } from '@/components/card';
import { confirm } from '@/components/confirm';
import { Screen } from '@/components/screen';
import { SettingRow } from '@/components/setting-row';
import { Loaded } from '@/components/states';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { useApi, useChange } from '@/hooks/use-api';
import { finishLinking, startLinking } from '@/lib/integrations/linking';
import { standingOf } from '@/lib/integrations/wording';
import { replace } from '@/lib/navigation/navigate';
import type { ScreenProps } from '@/lib/navigation/routes';
import type { Integration } from '@/shared/model';
import { WebhookSheet } from './webhook-sheet';

const Standing = ({ integration }: { integration: Integration }) => (
  <View style={styles.standing}>
    {integration.targetUrl && (
      <Text variant="detail" numberOfLines={1} style={styles.target}>
        {integration.targetUrl}
      </Text>
    )}
    <Tag dot {...standingOf(integration)} />
    {integration.lastError && (
      <Text variant="detail" color="danger">
        {integration.lastError}
      </Text>
    )}
  </View>
);

function ConnectorRow({ connector }: { connector: Integration }) {
  const { id, name, connected, lastError } = connector;
  const unlink = useChange('DELETE /integrations/:id');
  const disconnect = async () => {
    const message = 'It stops receiving your calls and texts. What it already has stays there.';
    if (await confirm({ title: `Disconnect ${name}?`, message, action: 'Disconnect', danger: true }))
      unlink.mutate({ params: { id } });
  };
  return (
    <SettingRow
      icon="extension"
      tone="violet"
      title={name}
      subtitle={<Standing integration={connector} />}
      actions={
        connected ? (
          <Button
            small
            variant="plain"
            tone={lastError ? 'danger' : 'neutral'}
            label="Disconnect"
            busy={unlink.isPending}
            onPress={disconnect}
          />
        ) : (
          <Button small variant="tinted" label="Connect" onPress={() => void startLinking(id)} />
        )
      }
    />
  );
}

export function IntegrationsScreen({ answer }: ScreenProps<'Integrations'>) {
  const query = useApi('GET /integrations');
  const [editing, setEditing] = useState<Integration | 'new' | null>(null);
  useEffect(() => {
    // The answer leaves the address bar, so that a reload doesn't send it again.
    if (answer) void finishLinking(answer).then(() => replace('Integrations'));
  }, [answer]);

  const lists = ({ items }: { items: Integration[] }) => {
    const connectors = items.filter(({ kind }) => kind === 'crm_connector');
    const webhooks = items.filter(({ kind }) => kind === 'webhook');
    return (
      <>
        <Group title="Connectors" footer="A connected tool gets a record of each call and text.">
          {connectors.map((connector) => (
            <ConnectorRow key={connector.id} connector={connector} />
          ))}
          {connectors.length === 0 && (
            <SettingRow
              icon="extension"
              tone="neutral"
              title="None on offer"
              subtitle="This server’s operator can list them in CONNECTORS_FILE."
            />
          )}
        </Group>
        <Group
          title="Webhooks"
          footer="Call and SMS events are posted to your URL as signed JSON. A failed post is tried three more times."
        >
          {webhooks.map((webhook) => (
            <SettingRow
              key={webhook.id}
              icon="webhook"
              title={webhook.name}
              subtitle={<Standing integration={webhook} />}
              onPress={() => setEditing(webhook)}
            />
          ))}
          <SettingRow
            icon="add"
            title="Add webhook"
            titleColor="primary"
            chevron={false}
            onPress={() => setEditing('new')}
          />
        </Group>
      </>
    );
  };
  return (
    <Screen title="Integrations" scroll>
      <Loaded query={query}>{lists}</Loaded>
      {editing && (
        <WebhookSheet
          webhook={editing === 'new' ? undefined : editing}
          onAdded={setEditing}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  standing: { alignItems: 'flex-start', gap: 4, paddingTop: 2 },
  target: { alignSelf: 'stretch' },
});
