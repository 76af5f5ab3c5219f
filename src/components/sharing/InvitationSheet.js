import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { bySortIndex, namesOf } from '../../domain/family/members';
import { describeContents } from '../../domain/sharing/invitation';
import { findNamesakes, isSameFamily, isSample, waysToJoin } from '../../domain/sharing/joining';
import { living } from '../../domain/sharing/sharedData';
import { useToast } from '../../hooks/useFeedback';
import { useSubmit } from '../../hooks/useSubmit';
import { selectFamily } from '../../redux/slices/family/family';
import { acceptInvitation } from '../../redux/slices/sharing/invitations';
import { selectHeld, selectSharing } from '../../redux/slices/sharing/sharingSlice';
import { toggled } from '../../utils/collections';
import { capitalised, listed } from '../../utils/text';
import Card from '../common/Card';
import CheckRow from '../common/CheckRow';
import ChoiceField from '../common/ChoiceField';
import Field from '../common/Field';
import Label from '../common/Label';
import Notice from '../common/Notice';
import Sheet from '../common/Sheet';

function explain(way, held) {
  if (way === 'replace') return 'What is on this device makes way. You can undo that afterwards.';
  return isSample(held)
    ? 'The made-up sample people, routines and meals become part of the real family.'
    : 'Both are kept. Where both changed the same thing, the later change wins.';
}

/** Shows what an invitation holds and what accepting it does, before anything changes. */
const InvitationSheet = ({ invitation }) => {
  const { data } = invitation;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const toast = useToast();
  const { submit, error } = useSubmit();
  const held = useSelector(selectHeld);
  const ownName = useSelector(selectFamily)?.name;
  const { isJoining } = useSelector(selectSharing);
  const [chosenWay, setChosenWay] = useState(null);
  const [separateIds, setSeparateIds] = useState([]);

  const ways = waysToJoin(held, data);
  const way = ways.includes(chosenWay) ? chosenWay : ways[0];
  const pairs = findNamesakes(held, data, way);
  const isOwnFamily = isSameFamily(held, data);
  const members = living(data.members).sort(bySortIndex);
  const ownContents = listed(describeContents(held));

  const accept = () =>
    submit(() => {
      const namesakes = pairs.filter(({ own }) => !separateIds.includes(own.id));
      dispatch(acceptInvitation(invitation, { way, namesakes }));
      // Joining another family leads on to its first steps, which closes every sheet.
      if (!isOwnFamily && !isJoining) return;
      toast(way === 'merge' ? 'The invitation was merged.' : 'The family was replaced.');
      navigation.goBack();
    });

  return (
    <Sheet title="Invitation" action={{ label: 'Accept', onPress: accept }} error={error}>
      <Card title={data.family[0].name}>
        {members.length > 0 && <Label>{namesOf(members)}</Label>}
        <Label tone="quiet">{listed(describeContents(data)) || 'No members yet'}</Label>
      </Card>
      {isSample(data) && <Notice message="This is the made-up sample family." />}
      {ways.length > 1 && (
        <ChoiceField
          label={`This device has ${isOwnFamily ? 'the same family' : (ownName ?? 'a family')}${ownContents && `, with ${ownContents}`}`}
          options={ways.map((value) => ({ value, label: capitalised(value) }))}
          value={way}
          onChange={setChosenWay}
          hint={explain(way, held)}
        />
      )}
      {ways.length === 1 && ownName && (
        <Label>It replaces {ownName} on this device. You can undo that afterwards.</Label>
      )}
      {pairs.length > 0 && (
        <Field
          label="The same name in both"
          hint="One person keeps the events and calendars of both."
        >
          {pairs.map(({ own }) => (
            <CheckRow
              key={own.id}
              label={`Treat ${own.name} as one person`}
              checked={!separateIds.includes(own.id)}
              onChange={() => setSeparateIds(toggled(separateIds, own.id))}
            />
          ))}
        </Field>
      )}
      <Label size="small" tone="quiet">
        Nothing changes until you accept. Your own events and shopping lists stay where they are.
      </Label>
    </Sheet>
  );
};

export default InvitationSheet;
