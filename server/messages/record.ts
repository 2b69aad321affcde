// A message's row as the API shows it.
import type { Message } from '@/shared/model';
import type { messages } from './tables';

export type MessageRow = typeof messages.$inferSelect;

export const messageRecordOf = ({ claimedBy, createdAt, ...row }: MessageRow): Message => ({
  ...row,
  createdAt: createdAt.toISOString(),
});
