import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { namesOf } from '../../domain/family/members';
import { familyOf, isSameFamily } from '../../domain/records/everything';
import { describeContents } from '../../domain/records/familyFiles';
import { isSample } from '../../domain/sample/leaving';
import {
  clashingIds,
  findNamesakes,
  joinFamily,
  membersLost,
  readyToJoin,
  waysToJoin,
} from '../../domain/sharing/joining';
import { describeOverwrites } from '../../domain/sharing/overwrites';
import { isBuiltIn } from '../../redux/slices/access/accessSlice';
import { selectNow } from '../../redux/slices/clock/clockSlice';
import { selectHour12 } from '../../redux/slices/settings/settings';
import { acceptInvitation } from '../../redux/slices/sharing/invitations';
import { selectSharedRecords } from '../../redux/slices/sharing/sharingSlice';
import { toggled } from '../../utils/collections';
import { capitalised, listed } from '../../utils/text';
import CheckRow from '../common/CheckRow';
import ChoiceField from '../common/ChoiceField';
import Field from '../common/Field';
import Label from '../common/Label';
import Notice from '../common/Notice';
import Sheet from '../common/Sheet';
import ChangeList from '../records/ChangeList';
import FamilyCard from '../records/FamilyCard';
import { useFamilyChange } from '../records/useFamilyChange';
import SampleChoice from '../sample/SampleChoice';

const WAYS = {
  merge: {
    hint: 'The two are combined. Where both changed the same thing, the later change wins.',
    done: 'The invitation was merged.',
    meals: 'The invitation’s meals go into your meal calendar.',
  },
  replace: {
    hint: 'What is on this device makes way.',
    done: 'The family was replaced.',
    meals: 'The invitation’s meals take the place of yours in your meal calendar.',
  },
};

const BOTH_FROM_SAMPLE =
  'Both families began as the sample, so calendars mark their members alike. The events that this device shows keep their people here. Elsewhere, an event that you gave a member may show under one of the other family.';

function describeHeld(held, invited) {
  const name = isSameFamily(held, invited)
    ? 'the same family'
    : (familyOf(held)?.name ?? 'a family');
  const contents = listed(describeContents(held));
  return `This device has ${name}${contents && `, with ${contents}`}`;
}

/** Shows what an invitation holds and what accepting it does, before anything changes. */
const InvitationSheet = ({ invitation }) => {
  const invited = invitation.data;
  const stored = useSelector(selectSharedRecords);
  const now = useSelector(selectNow);
  const hour12 = useSelector(selectHour12);
  const [chosenWay, setChosenWay] = useState(null);
  const [separateIds, setSeparateIds] = useState([]);

  const held = useMemo(() => readyToJoin(stored, invited), [stored, invited]);
  const ways = waysToJoin(held, invited);
  const way = ways.includes(chosenWay) ? chosenWay : ways[0];
  const pairs = findNamesakes(held, invited);
  const namesakes = pairs.filter(({ own }) => !separateIds.includes(own.id));
  const joined = joinFamily(held, invited, { way, namesakes, now });
  const lost = way === 'replace' ? membersLost(held, joined) : [];
  const ownFamily = familyOf(held);
  const { sheet, undoNote } = useFamilyChange({
    label: 'Accept',
    change: (options) => acceptInvitation(invitation, { way, namesakes }, options),
    doneMessage: WAYS[way].done,
  });

  return (
    <Sheet title="Invitation" {...sheet}>
      <FamilyCard records={invited} />
      {isSample(stored) && <SampleChoice undoNote={undoNote} />}
      {ways.length > 1 && (
        <ChoiceField
          label={describeHeld(held, invited)}
          options={ways.map((value) => ({ value, label: capitalised(value) }))}
          value={way}
          onChange={setChosenWay}
          hint={`${WAYS[way].hint} ${undoNote}`}
        />
      )}
      {ways.length === 1 && ownFamily && (
        <Label>
          It replaces {ownFamily.name} on this device. {undoNote}
        </Label>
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
      {lost.length > 0 && (
        <Notice
          message={`The invitation does not have ${namesOf(lost)}. Their events stay, but are no longer theirs.`}
        />
      )}
      {!isBuiltIn('event') && clashingIds(stored, invited).length > 0 && (
        <Notice message={BOTH_FROM_SAMPLE} />
      )}
      {way === 'merge' && (
        <ChangeList
          label="What the merge changes"
          lines={describeOverwrites(held, invited, joined, hour12)}
        />
      )}
      <Label size="small" tone="quiet">
        Nothing changes until you accept.
        {ownFamily && ' Your own events and shopping lists stay where they are.'}
        {ownFamily?.mealCalendarId && ` ${WAYS[way].meals}`}
      </Label>
    </Sheet>
  );
};

export default InvitationSheet;
