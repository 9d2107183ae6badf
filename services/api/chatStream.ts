import { CanceledError } from 'axios';
import type { ApiSchemas } from '@/types/api';
import type { ApiTransport } from '../adapters/apiTransport';
import { AppError } from '../errors';
import { REQUEST_TIMEOUT_MS } from './apiClient';

interface ChatStreamOptions {
  signal: AbortSignal;
  /** Receives the reply so far. */
  onProgress: (partialReply: string) => void;
}

/** Resolves to the whole reply. A connection that closes before then rejects as `offline`. */
export function streamChatReply(
  transport: ApiTransport,
  request: ApiSchemas['ChatClientFrame'],
  { signal, onProgress }: ChatStreamOptions
): Promise<string> {
  return new Promise((resolve, reject) => {
    if (signal.aborted) throw new CanceledError();

    let partialReply = '';
    const timer = setTimeout(
      () => rejectStream(new AppError('request_timeout')),
      REQUEST_TIMEOUT_MS
    );
    const closeSocket = transport.openSocket({
      path: '/ai/chat/stream',
      requestFrame: JSON.stringify(request),
      onFrame: frame => handleFrame(JSON.parse(frame)),
      onClose: () => rejectStream(new AppError('offline')),
    });
    signal.addEventListener('abort', () => rejectStream(new CanceledError()));

    function closeStream(): void {
      clearTimeout(timer);
      closeSocket();
    }

    function rejectStream(error: Error): void {
      closeStream();
      reject(error);
    }

    function handleFrame(frame: ApiSchemas['ChatServerFrame']): void {
      if (frame.type === 'delta') {
        partialReply += frame.text;
        onProgress(partialReply);
      } else if (frame.type === 'done') {
        closeStream();
        resolve(frame.text);
      } else {
        rejectStream(new AppError(frame.code));
      }
    }
  });
}
