import type { ApiSchemas } from '@/types/api';
import type { Stage } from '../stage';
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

/** The server takes 20 turns, and an answered message is two. */
export const MAX_HISTORY_MESSAGES = 10;

export function buildChatHistory(
  messages: ChatMessage[]
): ApiSchemas['ChatTurn'][] {
  return messages.flatMap(({ text, reply }) =>
    reply
      ? [
          { role: 'user', text },
          { role: 'assistant', text: reply },
        ]
      : []
  );
}

/** What an empty thread offers in each stage. */
export const SUGGESTED_QUESTIONS = {
  germination: ['sproutTime', 'seedMoisture', 'nextWeek'],
  seedling: ['watering', 'stretching', 'firstFeed'],
  vegetative: ['readings', 'watering', 'training'],
  flowering: ['readings', 'harvestTime', 'mould'],
  drying: ['dryEnough', 'dryingSpeed', 'mould'],
  curing: ['jarHumidity', 'jarOpening', 'mould'],
  finished: ['nextGrow', 'cleaning', 'reuseMedium'],
} as const satisfies Record<Stage, string[]>;
