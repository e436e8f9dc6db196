import { hash, randomUUID } from 'node:crypto';
import { Router, urlencoded } from 'express';
import type { IdTokenIssuer } from './id-tokens.ts';
import { GOOGLE_CLIENT, type GoogleState, type Grant } from './state.ts';

type AuthorizationQuery = Record<
  'scope' | 'state' | 'redirect_uri' | 'code_challenge' | 'access_type',
  string
>;
type TokenRequest = Record<
  'grant_type' | 'code' | 'code_verifier' | 'redirect_uri' | 'refresh_token' | 'client_secret',
  string
>;

const CONSENT_PAGE = `<!doctype html><html lang="en"><title>Google stand-in</title>
<meta name="viewport" content="width=device-width"><link rel="icon" href="data:,">
<body style="font: 18px system-ui; margin: 2rem"><h1>Google stand-in</h1>
<form method="post"><label>Account <input name="email" type="email" value="anna@pora.test"></label>
<button>Allow</button></form>`;

export function createOAuthRouter(state: GoogleState, issuer: IdTokenIssuer): Router {
  const authorizationsByCode = new Map<string, AuthorizationQuery & Grant>();

  function issueToken(grant: Grant): string {
    const token = randomUUID();
    state.grantsByToken.set(token, grant);
    return token;
  }

  function createTokenResponse(grant: Grant) {
    return {
      access_token: issueToken(grant),
      token_type: 'Bearer',
      expires_in: 3600,
      scope: grant.scope,
    };
  }

  async function redeemGrant(body: TokenRequest) {
    if (body.client_secret !== GOOGLE_CLIENT.clientSecret) return undefined;
    if (body.grant_type === 'refresh_token') {
      const grant = state.grantsByToken.get(body.refresh_token);
      return grant && createTokenResponse(grant);
    }
    const authorization = authorizationsByCode.get(body.code);
    authorizationsByCode.delete(body.code);
    if (authorization?.code_challenge !== hash('sha256', body.code_verifier, 'base64url'))
      return undefined;
    if (authorization.redirect_uri !== body.redirect_uri) return undefined;
    return {
      ...createTokenResponse(authorization),
      refresh_token:
        authorization.access_type === 'offline' ? issueToken(authorization) : undefined,
      id_token: authorization.scope.includes('openid')
        ? await issuer.signIdToken(authorization.email)
        : undefined,
    };
  }

  return Router()
    .use(urlencoded())
    .get('/certs', (_request, response) => response.json(issuer.certificates))
    .get('/authorize', (_request, response) => response.send(CONSENT_PAGE))
    .post('/authorize', (request, response) => {
      const query = request.query as AuthorizationQuery;
      const code = randomUUID();
      authorizationsByCode.set(code, { ...query, ...(request.body as Grant) });
      response.redirect(
        `${query.redirect_uri}?${new URLSearchParams({ code, state: query.state }).toString()}`,
      );
    })
    .post('/token', async (request, response) => {
      const tokens = await redeemGrant(request.body as TokenRequest);
      response.status(tokens ? 200 : 400).json(tokens ?? { error: 'invalid_grant' });
    })
    .post('/revoke', (request, response) => {
      const grant = state.grantsByToken.get(request.query.token as string);
      // Google revokes the whole grant, sibling tokens included.
      for (const [token, { email }] of state.grantsByToken) {
        if (email === grant?.email) state.grantsByToken.delete(token);
      }
      response.status(grant ? 200 : 400).json(grant ? {} : { error: 'invalid_token' });
    });
}
