import { dueForRecheck, unanswered } from '../../../domain/calendar/replies';
import { unique } from '../../../utils/collections';
import { selectNow } from '../clock/clockSlice';
import { calendarReadRequested, replyHeard } from './calendarSlice';

const askAbout =
  ({ id, stamp, askIsDeclined }) =>
  async (dispatch, getState) => {
    const answer = await askIsDeclined().then(
      (isDeclined) => ({ isDeclined }),
      (error) => ({ error: error.message }),
    );
    const wasDeclined = getState().calendar.replies[id]?.isDeclined;
    dispatch(replyHeard({ id, stamp, askedAt: selectNow(getState()), ...answer }));
    // A declined entry is not held, so it takes a read to bring it back.
    if (wasDeclined && answer.isDeclined === false) dispatch(calendarReadRequested());
  };

/** Asks, one at a time, about those of a read's invitations that are due. */
export const askForReplies = (invitations) => async (dispatch, getState) => {
  const known = [invitations, getState().calendar.replies, selectNow(getState())];
  for (const invitation of unique([...unanswered(...known), ...dueForRecheck(...known)])) {
    await dispatch(askAbout(invitation));
  }
};
