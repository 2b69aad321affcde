// A colleague with their status, as someone to call or to transfer to.
import { Avatar } from '@/components/avatar';
import { Row } from '@/components/row';
import { Tag } from '@/components/tag';
import { STATUS_LOOKS } from '@/constants/labels';
import type { Member } from '@/shared/model';

export const MemberRow = ({ member, ...press }: { member: Member; disabled: boolean; onPress: () => void }) => (
  <Row
    title={member.name}
    subtitle={`Extension ${member.extension}`}
    left={<Avatar name={member.name} size={40} status={member.status} />}
    right={<Tag {...STATUS_LOOKS[member.status]} />}
    {...press}
  />
);
