// Finds colleagues by name or extension, with those who can take a call first.
import type { Member, MemberStatus } from '@/shared/model';

const ORDER: MemberStatus[] = ['available', 'away', 'on_call', 'offline'];

export function findColleagues(members: Member[], meId: string, search: string): Member[] {
  const wanted = search.trim().toLowerCase();
  return members
    .filter(
      ({ id, name, extension }) => id !== meId && (name.toLowerCase().includes(wanted) || `${extension}` === wanted),
    )
    .sort(
      (one, other) => ORDER.indexOf(one.status) - ORDER.indexOf(other.status) || one.name.localeCompare(other.name),
    );
}
