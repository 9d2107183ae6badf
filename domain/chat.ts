import type { AiFailure } from './aiFailure';

/** A grower's message with its reply. It is queued while it has neither a reply nor a failure. */
export interface ChatMessage {
  id: string;
  growId: string;
  text: string;
  /** Milliseconds since the epoch. */
  createdAt: number;
  reply: string | null;
  failure: AiFailure | null;
}
