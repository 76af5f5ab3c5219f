import { isHiddenFromAccessibility, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

export const labelOf = (element) => element.props.accessibilityLabel ?? element.props['aria-label'];

const hostParentOf = ({ parent }) =>
  typeof parent.type === 'string' ? parent : hostParentOf(parent);

const boxes = (elements, title = '') =>
  elements
    .filter((element) => labelOf(element).startsWith(title))
    .map((element) => ({
      element,
      label: labelOf(element),
      hasBadge: within(element).queryByTestId('conflict-badge') !== null,
      ...StyleSheet.flatten(element.props.style),
    }));

/** The parts of the week on screen with this test id, also those that are not read out. */
const shown = (testID) =>
  screen
    .queryAllByTestId(testID, { includeHiddenElements: true })
    .filter((element) => !isHiddenFromAccessibility(hostParentOf(element)));

const isButton = (element) => element.props.role === 'button';

/** The blocks and captions whose name starts with `title`, each with its box. */
export const blocks = (title) => boxes(shown(/^event-(block|caption)$/).filter(isButton), title);

export const rails = (title) =>
  boxes(
    shown('event-block').filter((element) => !isButton(element)),
    title,
  );

export const rows = (title) => boxes(shown(/^(event|meal)-row$/), title);

export const bannerLabels = () => screen.queryAllByTestId('all-day-banner').map(labelOf);
