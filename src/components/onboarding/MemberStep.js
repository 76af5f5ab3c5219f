import { useState } from 'react';
import { memberNameProblem } from '../../domain/family/members';
import Button from '../common/Button';
import Label from '../common/Label';
import MemberFields from '../family/MemberFields';

const MemberStep = ({ answers: { member }, onChange, onDone }) => {
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const problem = memberNameProblem(member.name, []);

  function submit() {
    setWasSubmitted(true);
    if (!problem) onDone();
  }

  return (
    <>
      <Label tone="quiet">
        Start with yourself. Add the others afterwards in Settings → Family.
      </Label>
      <MemberFields
        member={member}
        nameProblem={wasSubmitted ? problem : undefined}
        onChange={(fields) => onChange({ member: { ...member, ...fields } })}
        onSubmit={submit}
      />
      <Button kind="primary" label="Continue" onPress={submit} />
    </>
  );
};

export default MemberStep;
