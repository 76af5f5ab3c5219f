import { bySortIndex, namesOf } from '../../domain/family/members';
import { familyOf, living } from '../../domain/records/everything';
import { describeContents } from '../../domain/records/familyFiles';
import { listed } from '../../utils/text';
import Card from '../common/Card';
import Label from '../common/Label';

/** The family in a file's records. */
const FamilyCard = ({ records, children }) => {
  const members = living(records.members).sort(bySortIndex);
  return (
    <Card title={familyOf(records).name}>
      {members.length > 0 && <Label>{namesOf(members)}</Label>}
      <Label tone="quiet">{listed(describeContents(records)) || 'No members yet'}</Label>
      {children}
    </Card>
  );
};

export default FamilyCard;
