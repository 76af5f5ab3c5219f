import { useCallback, useState } from 'react';
import AccessStep from '../components/onboarding/AccessStep';
import CalendarsStep from '../components/onboarding/CalendarsStep';
import MembersStep from '../components/onboarding/MembersStep';
import StartCard from '../components/onboarding/StartCard';
import WelcomeStep from '../components/onboarding/WelcomeStep';
import { newMember } from '../domain/family/members';
import { isBuiltIn } from '../redux/slices/access/accessSlice';

const STEPS = [
  { title: 'Welcome', Step: WelcomeStep },
  { title: 'Who is in the family?', Step: MembersStep },
  { title: 'Your calendars', Step: AccessStep, kind: 'event' },
  { title: 'Your shopping lists', Step: AccessStep, kind: 'reminder' },
  { title: 'Which calendars should show?', Step: CalendarsStep },
].filter(({ kind }) => !kind || !isBuiltIn(kind));

const OnboardingScreen = () => {
  const [index, setIndex] = useState(0);
  const [answers, setAnswers] = useState({ familyName: '', members: [newMember([])] });
  const { title, Step, kind } = STEPS[index];
  const change = useCallback((fields) => setAnswers((given) => ({ ...given, ...fields })), []);

  function next(fields) {
    change(fields);
    setIndex(index + 1);
  }

  return (
    <StartCard
      title={title}
      progress={`Step ${index + 1} of ${STEPS.length}`}
      onBack={index > 0 ? () => setIndex(index - 1) : undefined}
    >
      <Step key={index} kind={kind} answers={answers} onChange={change} onDone={next} />
    </StartCard>
  );
};

export default OnboardingScreen;
