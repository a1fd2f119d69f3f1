import {FakePushGateway} from './FakePushGateway';
import {FakeDevice} from './fakes/FakeDevice';

function createGateway(push) {
  const device = new FakeDevice({push});
  const backendGateway = {register: jest.fn(), notifyNewMessage: jest.fn()};
  return {
    device,
    backendGateway,
    gateway: new FakePushGateway(device, backendGateway),
  };
}

it('records calls in order', async () => {
  const {device, gateway} = createGateway('succeed');

  await gateway.register('device-token');
  await gateway.notifyNewMessage('owner-id');

  expect(device.records.pushCalls).toEqual([
    {method: 'register', token: 'device-token'},
    {method: 'notifyNewMessage', ownerId: 'owner-id'},
  ]);
});

it('forwards a call to the backend', async () => {
  const {backendGateway, gateway} = createGateway('succeed');

  await gateway.register('device-token');

  expect(backendGateway.register).toHaveBeenCalledWith('device-token');
});

it('rejects a call when set to fail', async () => {
  const {gateway} = createGateway('fail');

  await expect(gateway.register('device-token')).rejects.toThrow(
    'PushGateway.register failed',
  );
});

it('leaves a call pending when set to hang', async () => {
  const {gateway} = createGateway('hang');
  const onSettled = jest.fn();

  gateway.register('device-token').finally(onSettled);
  await new Promise(resolve => setTimeout(resolve));

  expect(onSettled).not.toHaveBeenCalled();
});
