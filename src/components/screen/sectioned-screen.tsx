import {
  type ComponentType,
  createContext,
  memo,
  type ReactNode,
  useCallback,
  useState,
} from 'react';
import { Keyboard, View } from 'react-native';

import { Choices, optionsOf } from '@/components/ui';

import { TabTitle } from './tab-title';

/** False within a section that waits behind another. */
export const IsSectionShown = createContext(true);

type Props = {
  title: string;
  /** Each section is a whole screen, which puts `header` at the top of its list. */
  sections: Record<string, ComponentType<{ header: ReactNode }>>;
};

type SectionProps = Props & { name: string; onOpen: (name: string) => void };

const Section = memo(function Section({
  title,
  sections,
  name,
  onOpen,
}: SectionProps): ReactNode {
  const Content = sections[name]!;
  return (
    <Content
      header={
        <>
          <TabTitle>{title}</TabTitle>
          <Choices
            kind="tab"
            label={`${title} sections`}
            options={optionsOf(Object.keys(sections))}
            value={name}
            onChange={onOpen}
          />
        </>
      }
    />
  );
});

/** A section is first drawn when it is opened, and then keeps its search, filters and place. */
export function SectionedScreen(props: Props): ReactNode {
  const [shown, setShown] = useState(Object.keys(props.sections)[0]!);
  const [opened, setOpened] = useState([shown]);

  const open = useCallback((name: string) => {
    Keyboard.dismiss();
    setShown(name);
    setOpened((names) => (names.includes(name) ? names : [...names, name]));
  }, []);

  return opened.map((name) => (
    // A hidden section keeps its size, and so its list keeps its place.
    <View
      key={name}
      aria-hidden={name !== shown}
      collapsable={false}
      className={`absolute inset-0 ${name === shown ? '' : 'pointer-events-none invisible'}`}
    >
      <IsSectionShown value={name === shown}>
        <Section {...props} name={name} onOpen={open} />
      </IsSectionShown>
    </View>
  ));
}
