import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { memberNameProblem, newMember } from '../../domain/family/members';
import { without } from '../../utils/collections';
import { tidy } from '../../utils/text';
import Avatar from '../common/Avatar';
import Button from '../common/Button';
import Label from '../common/Label';
import Row from '../common/Row';
import MemberFields from '../family/MemberFields';

/** Lists the members entered so far, above the fields of the last one. */
const MembersStep = ({ answers: { members }, onChange, onDone }) => {
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const entered = members.slice(0, -1);
  const last = members.at(-1);
  const problem = memberNameProblem(last.name, entered);

  function addAnother() {
    setWasSubmitted(Boolean(problem));
    if (!problem) onChange({ members: [...members, newMember(members)] });
  }

  function finish() {
    if (entered.length > 0 && tidy(last.name) === '') onDone({ members: entered });
    else if (problem) setWasSubmitted(true);
    else onDone();
  }

  return (
    <>
      {entered.length === 0 && (
        <Label tone="quiet">Start with yourself, then add the others.</Label>
      )}
      {entered.map((member) => (
        <Row key={member.name}>
          <Avatar person={member} />
          <Label style={styles.fill}>{member.name}</Label>
          <Button
            iconOnly
            icon="close"
            kind="plain"
            label={`Remove ${member.name}`}
            onPress={() => onChange({ members: without(members, member) })}
          />
        </Row>
      ))}
      <MemberFields
        key={members.length}
        member={last}
        nameProblem={wasSubmitted ? problem : undefined}
        onChange={(fields) => onChange({ members: [...entered, { ...last, ...fields }] })}
        onSubmit={addAnother}
      />
      <Row wrap>
        <Button icon="add" label="Add another" onPress={addAnother} />
        <Button kind="primary" label="Continue" onPress={finish} style={styles.fill} />
      </Row>
    </>
  );
};

const styles = StyleSheet.create({ fill: { flexGrow: 1, flexShrink: 1 } });

export default MembersStep;
