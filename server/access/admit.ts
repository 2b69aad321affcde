// The one place that decides who is calling and whether they may, for HTTP and for the socket.
import type { Access } from '@/shared/api/endpoint';
import { hashToken } from '../accounts/secrets';
import type { FullDirectory } from '../directory/directory';
import { ApiError, forbidden } from '../http/api-error';
import type { Actor, SignIn } from '../http/handlers';
import { holdsRole } from './visibility';

async function signInFor(directory: FullDirectory, token: string | undefined): Promise<SignIn> {
  const signIn = token && (await directory.findSignIn(hashToken(token)));
  if (!signIn) throw new ApiError(401, 'signed_out', 'Sign in to go on.');
  return signIn;
}

export async function actorFor(directory: FullDirectory, token: string | undefined): Promise<Actor> {
  const signIn = await signInFor(directory, token);
  const actor = await directory.findActor(signIn);
  if (!actor) throw new ApiError(403, 'no_workspace', 'Create or join a workspace first.');
  return actor;
}

export async function admit(
  directory: FullDirectory,
  access: Access,
  token: string | undefined,
): Promise<{ signIn?: SignIn; actor?: Actor }> {
  if (access === 'public') return {};
  if (access === 'account') return { signIn: await signInFor(directory, token) };
  const actor = await actorFor(directory, token);
  if (holdsRole(actor.member, access)) return { actor };
  throw forbidden(access === 'admin' ? 'Only an Admin can do that.' : 'Only a Manager or an Admin can do that.');
}
