import { useStore } from 'react-redux';
import { assistant } from '../../../api/assistant';
import { NOT_UNDERSTOOD } from '../../../config/messages';
import { selectMembers } from '../../../redux/slices/family/family';
import { selectWeekStartsOn } from '../../../redux/slices/settings/settings';
import NameAdder from '../../common/NameAdder';

/** Turns a sentence into a draft for the form. It saves nothing. */
const SentenceField = ({ onDraft }) => {
  const store = useStore();

  function read(text) {
    const state = store.getState();
    const draft = assistant.parseEvent(text, {
      now: Date.now(),
      members: selectMembers(state),
      weekStartsOn: selectWeekStartsOn(state),
    });
    if (!draft) throw new Error(NOT_UNDERSTOOD);
    onDraft(draft);
  }

  return <NameAdder label="Describe it: swim Thursday 4pm" buttonLabel="Fill in" onAdd={read} />;
};

export default SentenceField;
