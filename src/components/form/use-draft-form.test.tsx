import { renderRoutes } from '@test/render-routes';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { FormScreen } from '@/components/screen';
import { entryForm } from '@/domain/journal/forms';

import { FormText } from './form-fields';
import { useDraftForm } from './use-draft-form';

const WARNING = /This draft isn't being kept.* Free up some space/;

function Entry() {
  const { form } = useDraftForm('entry/new', entryForm, {
    body: '',
    mood: null,
  });
  return (
    <FormScreen>
      <FormText control={form.control} name="body" label="Your words" />
    </FormScreen>
  );
}

const field = () => screen.getByLabelText('Your words');
const type = (text) => act(async () => fireEvent.changeText(field(), text));

it('warns once that a full disk keeps no draft, holds the words, and keeps them when there is room', async () => {
  const { phone, store } = renderRoutes({ index: Entry });
  await type('I');
  expect(screen.queryByText(WARNING)).toBeNull();

  phone.world.setState({ isDiskFull: true });
  await type('I asked');
  expect(screen.getByText(WARNING)).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringMatching(WARNING)
  );

  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));
  await type('I asked her');
  expect(screen.queryByText(WARNING)).toBeNull();
  expect(field()).toHaveDisplayValue('I asked her');

  phone.world.setState({ isDiskFull: false });
  await type('I asked her out');
  expect(store.drafts.read('entry/new')).toEqual({ body: 'I asked her out' });
});
