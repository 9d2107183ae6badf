import { getAdapter, type AxiosAdapter } from 'axios';
import type { Unsubscribe } from './listenerSet';

export interface UploadFile {
  uri: string;
  name: string;
  /** The MIME type. */
  type: string;
}

export interface SocketRequest {
  path: string;
  /** Sent as soon as the connection opens. */
  requestFrame: string;
  onFrame: (frame: string) => void;
  /** Also called when the connection could not be opened. */
  onClose: () => void;
}

export interface ApiTransport {
  baseUrl: string;
  sendRequest: AxiosAdapter;
  /** Opens a WebSocket. The result closes it, without calling `onClose`. */
  openSocket: (request: SocketRequest) => Unsubscribe;
  /** Adds `file` to a multipart body. */
  appendFile: (
    form: FormData,
    fieldName: string,
    file: UploadFile
  ) => Promise<void>;
}

export function createApiTransport(baseUrl: string): ApiTransport {
  return {
    baseUrl,
    sendRequest: getAdapter('xhr'),

    openSocket({ path, requestFrame, onFrame, onClose }) {
      const socketUrl = baseUrl.replace(/^http/, 'ws').replace(/\/$/, '');
      const socket = new WebSocket(socketUrl + path);
      socket.onopen = () => socket.send(requestFrame);
      socket.onmessage = event => onFrame(event.data);
      socket.onclose = onClose;
      return () => {
        socket.onopen = null;
        socket.onmessage = null;
        socket.onclose = null;
        socket.close();
      };
    },

    appendFile: async (form, fieldName, file) => form.append(fieldName, file),
  };
}
