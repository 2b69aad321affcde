// A number's row as the API shows it.
import type { PhoneNumber } from '@/shared/model';
import type { numbers } from './tables';

export function numberRecordOf({ createdAt, ...row }: typeof numbers.$inferSelect): PhoneNumber {
  return { ...row, greetingUrl: row.greetingId && `/numbers/${row.id}/greeting` };
}
