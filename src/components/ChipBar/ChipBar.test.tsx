import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { renderComponent } from '../../../test/renderComponent';
import {
  createSignedInServices,
  createTestServer,
} from '../../../test/testPhones';
import { Chip } from '../Chip/Chip';
import { ChipBar } from './ChipBar';

function SelectableChip({ startsSelected }) {
  const [isSelected, setIsSelected] = useState(startsSelected);
  return (
    <Chip
      label="Rosa"
      isSelected={isSelected}
      onPress={() => setIsSelected(true)}
    />
  );
}

/** The bar is 300 wide. The chip is 100 wide at x = 600, so it is centered at an offset of 500. */
async function renderChipBar({ startsSelected }) {
  await renderComponent(
    await createSignedInServices(createTestServer()),
    <ChipBar>
      <SelectableChip startsSelected={startsSelected} />
    </ChipBar>,
  );
  const bar = screen.UNSAFE_getByType(ScrollView);
  bar.instance.scrollTo.mockClear();
  fireEvent(bar, 'layout', { nativeEvent: { layout: { width: 300 } } });
  fireEvent(screen.getByRole('radio'), 'layout', {
    nativeEvent: { layout: { x: 600, width: 100 } },
  });
  return bar.instance.scrollTo;
}

test('a chip that starts selected is centered', async () => {
  const scrollTo = await renderChipBar({ startsSelected: true });

  expect(scrollTo).toHaveBeenLastCalledWith({ x: 500, animated: false });
});

test('a chip is centered when it becomes selected', async () => {
  const scrollTo = await renderChipBar({ startsSelected: false });

  fireEvent.press(screen.getByRole('radio'));

  expect(scrollTo.mock.calls).toEqual([[{ x: 500, animated: false }]]);
});
