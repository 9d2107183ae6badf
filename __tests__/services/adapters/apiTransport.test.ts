import { createApiTransport } from '@/services/adapters/apiTransport';

// Jest has no XMLHttpRequest, which axios needs to create its adapter.
jest.mock('axios', () => ({ getAdapter: jest.fn() }));

const transport = createApiTransport('https://api.example.com/');

function openSocket() {
  const socket = { send: jest.fn(), close: jest.fn() } as unknown as WebSocket;
  const createSocket = jest.fn(() => socket);
  Object.assign(globalThis, { WebSocket: createSocket });
  const request = {
    path: '/stream',
    requestFrame: 'request',
    onFrame: jest.fn(),
    onClose: jest.fn(),
  };
  return {
    socket,
    createSocket,
    request,
    closeSocket: transport.openSocket(request),
  };
}

it('connects over wss to an https server', () => {
  expect(openSocket().createSocket).toHaveBeenCalledWith(
    'wss://api.example.com/stream'
  );
});

it('sends the request frame once the connection opens', () => {
  const { socket } = openSocket();
  socket.onopen?.(new Event('open'));
  expect(socket.send).toHaveBeenCalledWith('request');
});

it('passes on the text of a frame', () => {
  const { socket, request } = openSocket();
  socket.onmessage?.(new MessageEvent('message', { data: 'frame' }));
  expect(request.onFrame).toHaveBeenCalledWith('frame');
});

it('closes the socket without reporting it', () => {
  const { socket, closeSocket } = openSocket();
  closeSocket();
  expect(socket.close).toHaveBeenCalledTimes(1);
  expect(socket.onclose).toBeNull();
});

it('appends a file in the shape that the FormData of React Native uploads', async () => {
  const { default: NativeFormData } = jest.requireActual(
    'react-native/Libraries/Network/FormData'
  );
  const form = new NativeFormData();
  await transport.appendFile(form, 'photo', {
    uri: 'file:///cache/leaf.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
  expect(form.getParts()).toMatchObject([
    {
      fieldName: 'photo',
      uri: 'file:///cache/leaf.jpg',
      headers: { 'content-type': 'image/jpeg' },
    },
  ]);
});
