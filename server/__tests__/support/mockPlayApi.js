import { generateKeyPairSync, randomUUID } from 'node:crypto';
import Fastify from 'fastify';
import { jwtVerify } from 'jose';

const SERVICE_ACCOUNT_EMAIL = 'receipts@service-account.example';
const EXPECTED_GRANT_TYPE = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const EXPECTED_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

/** Serves Google's OAuth token endpoint and purchases.subscriptionsv2.get on a loopback port. */
export async function startMockPlayApi({ packageName }) {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const responsesByPurchaseToken = new Map();
  const accessTokens = new Set();
  const server = Fastify();

  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (request, body) => new URLSearchParams(body),
  );

  server.post('/token', async ({ body }, reply) => {
    const { payload } = await jwtVerify(body.get('assertion'), publicKey, {
      issuer: SERVICE_ACCOUNT_EMAIL,
      audience: `${url}/token`,
      requiredClaims: ['iat', 'exp'],
    });
    if (body.get('grant_type') !== EXPECTED_GRANT_TYPE || payload.scope !== EXPECTED_SCOPE) {
      return reply.code(400).send({ error: 'invalid_grant' });
    }
    const accessToken = randomUUID();
    accessTokens.add(accessToken);
    return { access_token: accessToken, token_type: 'Bearer', expires_in: 3600 };
  });

  server.get(
    `/androidpublisher/v3/applications/${packageName}/purchases/subscriptionsv2/tokens/:token`,
    async ({ headers, params }, reply) => {
      if (!accessTokens.has(headers.authorization.replace('Bearer ', ''))) {
        return reply.code(401).send({});
      }
      const { status, body } = responsesByPurchaseToken.get(params.token) ?? { status: 400 };
      return reply.code(status).send(body);
    },
  );

  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return {
    url,
    accessTokens,
    serviceAccountKey: {
      client_email: SERVICE_ACCOUNT_EMAIL,
      private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
      token_uri: `${url}/token`,
    },
    setResponse: (purchaseToken, response) => responsesByPurchaseToken.set(purchaseToken, response),
    close: () => server.close(),
  };
}
