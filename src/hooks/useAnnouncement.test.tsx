import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ErrorBanner } from '../components/ErrorBanner/ErrorBanner';
import { Field } from '../components/Field/Field';
import { UserError } from '../services/api/errorMessages';

const { announceForAccessibility } = AccessibilityInfo;

beforeEach(() => announceForAccessibility.mockClear());

test("a screen reader speaks a field's error", () => {
  render(<Field label="Name" error="Enter a name." />);

  expect(announceForAccessibility).toHaveBeenCalledWith('Enter a name.');
});

test('a screen reader speaks an error banner', () => {
  render(<ErrorBanner error={new UserError('This file is empty.')} />);

  expect(announceForAccessibility).toHaveBeenCalledWith('This file is empty.');
});

test('a banner without an error announces nothing', () => {
  render(<ErrorBanner error={null} />);

  expect(announceForAccessibility).not.toHaveBeenCalled();
});
