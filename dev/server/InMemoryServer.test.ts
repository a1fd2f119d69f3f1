import {InMemoryServer} from './InMemoryServer';

function createServer(faults) {
  const server = new InMemoryServer();
  server.setFaults(faults);
  const api = server.createApiClient(server.startSession(server.seedOwner()));
  return {server, api};
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('fails a route with the injected status', async () => {
  const {api} = createServer({'GET /account': {status: 503}});

  await expect(api.get('/account')).rejects.toMatchObject({status: 503});
});

it('serves the routes that have no fault', async () => {
  const {api} = createServer({'GET /account': {status: 503}});

  expect(await api.get('/messages')).toEqual({items: [], nextCursor: null});
});

it('applies the wildcard fault to any route', async () => {
  const {api} = createServer({'*': 'unreachable'});

  await expect(api.get('/messages')).rejects.toMatchObject({status: null});
});

it("fails a hanging request at the client's timeout", async () => {
  const {api} = createServer({'GET /account': 'hang'});

  const response = Promise.all([
    api.get('/account'),
    jest.advanceTimersByTimeAsync(15_000),
  ]);

  await expect(response).rejects.toMatchObject({status: null});
});

it('completes a hanging request when its fault is removed', async () => {
  const {server, api} = createServer({'GET /account': 'hang'});
  const response = api.get('/account');
  await jest.advanceTimersByTimeAsync(14_000);

  server.setFaults({});

  expect(await response).toMatchObject({handle: 'sam_q'});
});
