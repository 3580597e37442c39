import { createStore } from '../../redux/store';
import { convertToState } from './storageFormat';

test('a field that a stored slice lacks keeps its default', () => {
  const initialState = createStore({}).getState();

  const { installation } = convertToState(
    { slices: { installation: { id: 'stored-id' } } },
    initialState,
  );

  expect(installation).toEqual({
    ...initialState.installation,
    id: 'stored-id',
  });
});
