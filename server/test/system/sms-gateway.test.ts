import { expect, it } from 'vitest';
import { createApiClient } from '../api-client';
import { createDeployment } from './deployment';
import { startSmsGateway } from './mock-servers';

const address = '+994501234567';

async function startApiWithGateway(status: number) {
  const { url, requests } = await startSmsGateway(status);
  const deployment = await createDeployment({ SMS_GATEWAY_URL: url, SMS_GATEWAY_TOKEN: 'token' });
  await deployment.startProcess('main');
  return { client: createApiClient(deployment.url), requests };
}

it('signs a member in with the code that it posts to the gateway', async () => {
  const { client, requests } = await startApiWithGateway(202);

  await client.post('/auth/code', { address });

  expect(requests).toMatchObject([{ authorization: 'Bearer token', body: { to: address } }]);
  const [code] = requests[0].body.text.match(/\d{6}/);
  expect(await client.post('/auth/session', { address, code })).toHaveProperty('token');
});

it('tells the member when the gateway refuses the message', async () => {
  const { client } = await startApiWithGateway(500);

  await expect(client.post('/auth/code', { address })).rejects.toMatchObject({
    code: 'code_delivery_failed',
  });
});
