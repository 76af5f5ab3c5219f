import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

export const labelOf = (element) => element.props.accessibilityLabel;

/** The blocks of the week on screen whose name starts with `title`, each with its box. */
export const blocks = (title = '') =>
  screen
    .queryAllByTestId('event-block')
    .filter((element) => labelOf(element).startsWith(title))
    .map((element) => ({
      element,
      label: labelOf(element),
      hasBadge: within(element).queryByTestId('conflict-badge') !== null,
      ...StyleSheet.flatten(element.props.style),
    }));

export const bannerLabels = () => screen.queryAllByTestId('all-day-banner').map(labelOf);
