// Offers Rate & note for a draft that was never saved, or for a call taken on the member's own phone.
import { Banner } from '@/components/banner';
import { useApi } from '@/hooks/use-api';
import { closeWrapUp, openWrapUp, useWrapUps } from '@/lib/call-log/wrap-up';
import { useCalling } from '@/lib/calling/store';
import { useOpenParams } from '@/lib/navigation/navigate';
import { showNumber } from '@/shared/phone';

export function Unfinished() {
  const { drafts, skipped, open } = useWrapUps();
  const shownId = useOpenParams('CallDetail')?.id;
  const onCall = useCalling(({ calls }) => calls.length > 0);
  const unrated = useApi('GET /calls', { query: { filter: 'unrated' } }).data?.items;
  if (onCall || open) return null;

  const [draftId, draft] = Object.entries(drafts).find(([id]) => id !== shownId) ?? [];
  if (draftId && draft) {
    const finish = { label: 'Finish', onPress: () => openWrapUp(draftId, draft.title) };
    return <Banner icon="notes" message={`What you wrote about ${draft.title} is not saved yet.`} action={finish} />;
  }
  const call = unrated?.find(({ id }) => id !== shownId && !skipped.includes(id));
  if (!call) return null;
  const title = call.contactName ?? showNumber(call.remote);
  return (
    <Banner
      tone="primary"
      icon="smartphone"
      message={`You spoke to ${title} on your own phone.`}
      action={{ label: 'Rate & note', onPress: () => openWrapUp(call.id, title) }}
      onDismiss={() => closeWrapUp(call.id)}
    />
  );
}
