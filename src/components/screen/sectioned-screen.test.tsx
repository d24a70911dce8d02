import { renderRoutes } from '@test/render-routes';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Input } from '@/components/ui';

import { Screen } from './screen';
import { SectionedScreen } from './sectioned-screen';

const searchable = (label) =>
  function Section({ header }) {
    const [search, setSearch] = useState('');
    return (
      <Screen>
        {header}
        <Input label={label} value={search} onChangeText={setSearch} />
      </Screen>
    );
  };

const SECTIONS = {
  Library: searchable('Search the library'),
  Mine: searchable('Search mine'),
};

const show = () =>
  renderRoutes({
    index: () => <SectionedScreen title="Quests" sections={SECTIONS} />,
  });
const open = (name) => fireEvent.press(screen.getByRole('tab', { name }));

it('draws no section before it is opened', () => {
  show();
  expect(
    screen.queryByLabelText('Search mine', { includeHiddenElements: true })
  ).toBeNull();
});

it("keeps a section's search, out of a screen reader's way, while another is open", () => {
  show();
  fireEvent.changeText(screen.getByLabelText('Search the library'), 'table');
  open('Mine');
  expect(screen.queryByLabelText('Search the library')).toBeNull();
  open('Library');
  expect(screen.getByLabelText('Search the library')).toHaveDisplayValue(
    'table'
  );
});

it('speaks a toast once, however many sections were opened', () => {
  const { store } = show();
  open('Mine');
  act(() => store.actions.showToast('Saved.'));
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Saved.'],
  ]);
});
