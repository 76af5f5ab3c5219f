import { useState } from 'react';
import { useSelector } from 'react-redux';
import { familyOf, isSameFamily } from '../../domain/records/everything';
import { describeContents } from '../../domain/records/familyFiles';
import { isSample } from '../../domain/sample/records';
import { dropsSample, findNamesakes, joinFamily, waysToJoin } from '../../domain/sharing/joining';
import { describeOverwrites } from '../../domain/sharing/overwrites';
import { selectNow } from '../../redux/slices/clock/clockSlice';
import { selectHour12 } from '../../redux/slices/settings/settings';
import { acceptInvitation } from '../../redux/slices/sharing/invitations';
import { selectSharedRecords } from '../../redux/slices/sharing/sharingSlice';
import { toggled } from '../../utils/collections';
import { capitalised, listed } from '../../utils/text';
import Button from '../common/Button';
import CheckRow from '../common/CheckRow';
import ChoiceField from '../common/ChoiceField';
import Field from '../common/Field';
import Label from '../common/Label';
import Notice from '../common/Notice';
import Sheet from '../common/Sheet';
import FamilyCard from '../records/FamilyCard';
import { useFamilyChange } from '../records/useFamilyChange';

const DONE = { merge: 'The invitation was merged.', replace: 'The family was replaced.' };

function explain(way, held) {
  if (way === 'replace') return 'What is on this device makes way.';
  return isSample(held)
    ? 'The made-up sample people, routines and meals become part of the real family.'
    : 'The two are combined. Where both changed the same thing, the later change wins.';
}

function explainCalendars(way, held, invited) {
  if (dropsSample(held, invited, way)) {
    return 'The sample’s calendar and lists are removed, with anything that you added to them.';
  }
  const meals = familyOf(held)?.mealCalendarId
    ? ' The invitation’s meals go into your meal calendar.'
    : '';
  return `Your own events and shopping lists stay where they are.${meals}`;
}

const FIRST_LINES = 12;

/** Names what merging the `invited` records into those that are `held` would overwrite. */
const Overwrites = ({ held, invited, namesakes }) => {
  const now = useSelector(selectNow);
  const hour12 = useSelector(selectHour12);
  const [limit, setLimit] = useState(FIRST_LINES);
  const merged = joinFamily(held, invited, { way: 'merge', namesakes, now });
  const lines = describeOverwrites(held, invited, merged, hour12);
  if (lines.length === 0) return null;
  return (
    <Field label="What the merge changes">
      <Label>
        {lines
          .slice(0, limit)
          .map((line) => `• ${line}`)
          .join('\n')}
      </Label>
      {lines.length > limit && (
        <Button
          kind="plain"
          label={`Show ${lines.length - limit} more`}
          onPress={() => setLimit(Infinity)}
        />
      )}
    </Field>
  );
};

/** Shows what an invitation holds and what accepting it does, before anything changes. */
const InvitationSheet = ({ invitation }) => {
  const { data } = invitation;
  const { confirm, isBusy, error } = useFamilyChange();
  const held = useSelector(selectSharedRecords);
  const [chosenWay, setChosenWay] = useState(null);
  const [separateIds, setSeparateIds] = useState([]);

  const ways = waysToJoin(held, data);
  const way = ways.includes(chosenWay) ? chosenWay : ways[0];
  const pairs = findNamesakes(held, data, way);
  const namesakes = pairs.filter(({ own }) => !separateIds.includes(own.id));
  const isOwnFamily = isSameFamily(held, data);
  const ownName = familyOf(held)?.name;
  const ownContents = listed(describeContents(held));
  const accept = () => confirm(acceptInvitation(invitation, { way, namesakes }), DONE[way]);

  return (
    <Sheet
      title="Invitation"
      action={{ label: 'Accept', disabled: isBusy, onPress: accept }}
      error={error}
    >
      <FamilyCard records={data} />
      {isSample(data) && <Notice message="This is the made-up sample family." />}
      {ways.length > 1 && (
        <ChoiceField
          label={`This device has ${isOwnFamily ? 'the same family' : (ownName ?? 'a family')}${ownContents && `, with ${ownContents}`}`}
          options={ways.map((value) => ({ value, label: capitalised(value) }))}
          value={way}
          onChange={setChosenWay}
          hint={`${explain(way, held)} You can undo that afterwards.`}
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
      {way === 'merge' && <Overwrites held={held} invited={data} namesakes={namesakes} />}
      <Label size="small" tone="quiet">
        Nothing changes until you accept. {explainCalendars(way, held, data)}
      </Label>
    </Sheet>
  );
};

export default InvitationSheet;
