import { and, desc, eq, isNotNull, isNull, lt, sql } from 'drizzle-orm';
import { MAX_HISTORY_MESSAGES, type ChatMessage } from '@/domain/ai/chat';
import type { Database } from '../connection';
import { chatMessages } from '../schema/ai';

const ROW_ID = sql`rowid`;
const IS_QUEUED = and(isNull(chatMessages.reply), isNull(chatMessages.failure));

/** Oldest first. */
export function listChatMessages(
  database: Database,
  growId: string
): ChatMessage[] {
  return database
    .select()
    .from(chatMessages)
    .where(eq(chatMessages.growId, growId))
    .orderBy(ROW_ID)
    .all();
}

/** Returns the latest answered messages that precede `message` in its thread, oldest first. */
export function listPrecedingMessages(
  database: Database,
  message: ChatMessage
): ChatMessage[] {
  const messageRowId = database
    .select({ rowId: ROW_ID })
    .from(chatMessages)
    .where(eq(chatMessages.id, message.id));
  return database
    .select()
    .from(chatMessages)
    .where(
      and(
        eq(chatMessages.growId, message.growId),
        isNotNull(chatMessages.reply),
        lt(ROW_ID, messageRowId)
      )
    )
    .orderBy(desc(ROW_ID))
    .limit(MAX_HISTORY_MESSAGES)
    .all()
    .reverse();
}

/** Returns the oldest queued message of any thread. */
export function findQueuedMessage(database: Database): ChatMessage | null {
  return (
    database
      .select()
      .from(chatMessages)
      .where(IS_QUEUED)
      .orderBy(ROW_ID)
      .limit(1)
      .get() ?? null
  );
}

export function insertChatMessage(
  database: Database,
  message: typeof chatMessages.$inferInsert
): void {
  database.insert(chatMessages).values(message).run();
}

export function updateChatMessage(
  database: Database,
  messageId: string,
  changes: Partial<Pick<ChatMessage, 'reply' | 'failure'>>
): void {
  database
    .update(chatMessages)
    .set(changes)
    .where(eq(chatMessages.id, messageId))
    .run();
}

export function deleteChatThread(database: Database, growId: string): void {
  database.delete(chatMessages).where(eq(chatMessages.growId, growId)).run();
}

export function deleteQueuedMessages(database: Database): void {
  database.delete(chatMessages).where(IS_QUEUED).run();
}
