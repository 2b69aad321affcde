// The OAuth 2 code flow with PKCE, against one connector.
import * as oauth from 'oauth4webapi';
import type { ConnectorEntry } from './connectors';

export interface Tokens {
  access: string;
  refresh: string | undefined;
  expiresAt: number | undefined;
}

const WITHIN_MS = 10_000;

export function oauthClient(entry: ConnectorEntry, redirectUri: string, now: () => number) {
  const server: oauth.AuthorizationServer = {
    issuer: entry.issuer ?? new URL(entry.tokenUrl).origin,
    token_endpoint: entry.tokenUrl,
    revocation_endpoint: entry.revocationUrl,
  };
  const client = { client_id: entry.clientId };
  const bySecret = entry.clientAuthentication === 'basic' ? oauth.ClientSecretBasic : oauth.ClientSecretPost;
  const proof = entry.clientSecret ? bySecret(entry.clientSecret) : oauth.None();
  // The operator wrote these URLs, and a CRM on their own network may have no certificate.
  const options = { [oauth.allowInsecureRequests]: true, signal: () => AbortSignal.timeout(WITHIN_MS) };

  const tokensOf = (answer: oauth.TokenEndpointResponse, earlierRefresh?: string): Tokens => ({
    access: answer.access_token,
    refresh: answer.refresh_token ?? earlierRefresh,
    expiresAt: answer.expires_in === undefined ? undefined : now() + answer.expires_in * 1000,
  });

  return {
    async authorizationUrl(state: string, verifier: string): Promise<string> {
      const url = new URL(entry.authorizationUrl);
      const challenge = {
        code_challenge: await oauth.calculatePKCECodeChallenge(verifier),
        code_challenge_method: 'S256',
      };
      const query = {
        ...client,
        response_type: 'code',
        redirect_uri: redirectUri,
        scope: entry.scope,
        state,
        ...challenge,
      };
      for (const [name, value] of Object.entries(query)) if (value) url.searchParams.set(name, value);
      return url.href;
    },

    /** The caller has checked the answer's state. */
    async exchange(answer: URLSearchParams, verifier: string): Promise<Tokens> {
      if (!entry.issuer) answer.delete('iss');
      const checked = oauth.validateAuthResponse(server, client, answer, oauth.skipStateCheck);
      const response = await oauth.authorizationCodeGrantRequest(
        server,
        client,
        proof,
        checked,
        redirectUri,
        verifier,
        options,
      );
      return tokensOf(await oauth.processAuthorizationCodeResponse(server, client, response));
    },

    async refresh(token: string): Promise<Tokens> {
      const response = await oauth.refreshTokenGrantRequest(server, client, proof, token, options);
      return tokensOf(await oauth.processRefreshTokenResponse(server, client, response), token);
    },

    async revoke({ access, refresh }: Tokens): Promise<void> {
      if (!entry.revocationUrl) return;
      await oauth.processRevocationResponse(
        await oauth.revocationRequest(server, client, proof, refresh ?? access, options),
      );
    },
  };
}

/** The vendor's own error code where it gave one, such as `access_denied`. */
export const oauthCause = (error: unknown): string =>
  error instanceof oauth.ResponseBodyError || error instanceof oauth.AuthorizationResponseError
    ? error.error
    : (error as Error).message;
