import { Provider } from 'react-redux';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { createPickedFile, FakeDevice } from '@towboard/dev/standIns/FakeDevice';

import { createStore } from '../../src/data/store';
import { useImport } from '../../src/features/csv/hooks/useImport';
import { DEFAULT_CHOICES } from '../../src/features/csv/plan/importActions';
import { ServicesContext } from '../../src/hooks/useServices';

const CHOICES = { tickedRowNumbers: new Set([2]), shouldApplyEdits: true };

async function renderPreview(content) {
  const device = new FakeDevice('user');
  device.fileToPick = createPickedFile(content);
  const services = device.createServices('');
  const store = createStore(services);
  const { result } = renderHook(useImport, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <Provider store={store}>{children}</Provider>
      </ServicesContext>
    ),
  });
  await act(async () => result.current.chooseFile());
  await waitFor(() => expect(result.current.progress).toBeNull());
  return result;
}

it.each([
  ['keeps', { isDayFirst: true }, CHOICES],
  ['resets', { columns: { number: 1 } }, DEFAULT_CHOICES],
])('%s the choices when the options change to %j', async (_verb, update, expectedChoices) => {
  const result = await renderPreview('number,since\nSPUD,3/4/2024');
  act(() => result.current.setChoices(CHOICES));

  await act(async () =>
    result.current.setOptions({ ...result.current.preview.options, ...update }),
  );

  await waitFor(() => expect(result.current.preview.options).toMatchObject(update));
  expect(result.current.choices).toBe(expectedChoices);
});
