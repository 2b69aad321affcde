// Links a connector: out to the vendor, and back with its answer.
import { api } from '../api/api';
import { refresh } from '../api/query-client';
import { flash, flashError } from '../flash';
import { RETURN_TO, visitVendor } from './vendor-page';

let lastAnswer: string | undefined;

/** Android hands one answer both to the web view's caller and to the screen, and its code works only once. */
export async function finishLinking(answer: string): Promise<void> {
  if (answer === lastAnswer) return;
  lastAnswer = answer;
  await api('POST /integrations/oauth/finish', { body: { answer } }).then(
    ({ name }) => flash(`${name} is connected.`),
    flashError,
  );
  await refresh('/integrations');
}

export async function startLinking(id: string): Promise<void> {
  const findUrl = async () =>
    (await api('POST /integrations/:id/connect', { params: { id }, body: { returnTo: RETURN_TO } })).url;
  const answer = await visitVendor(findUrl).catch(flashError);
  if (answer) await finishLinking(answer);
}
