import { render, screen } from '@testing-library/react-native';
import { AppText } from './AppText';

test('a time has a no-break space, and other text keeps its spaces', () => {
  render(<AppText>Take 2 AMBER pills at {'8:00 AM'} or 9:00 PM</AppText>);

  expect(screen.toJSON().children.join('')).toBe(
    'Take 2 AMBER pills at 8:00\u00A0AM or 9:00\u00A0PM',
  );
});
