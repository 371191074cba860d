import { screen } from '@testing-library/react-native';

/** Returns the accessible names of the matching buttons, in screen order. */
export function listButtonNames(name: RegExp): string[] {
  return screen
    .queryAllByRole('button', { name })
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

/** Returns the labels of the timeline's mounted moments, from top to bottom. */
export function listMomentLabels(): string[] {
  return listButtonNames(/, (Meeting|Call|Message|Trip|Milestone|Other|Contact), /);
}

export function queryHeading(name: string | RegExp) {
  return screen.queryByRole('heading', { name });
}
