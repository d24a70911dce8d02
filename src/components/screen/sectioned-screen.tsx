import { type ComponentType, type ReactNode, useState } from 'react';

import { Choices, optionsOf } from '@/components/ui';

import { TabTitle } from './tab-title';

type Props = {
  title: string;
  /** Each section is a whole screen, which puts `header` at the top of its list. */
  sections: Record<string, ComponentType<{ header: ReactNode }>>;
};

export function SectionedScreen({ title, sections }: Props): ReactNode {
  const names = Object.keys(sections);
  const [name, setName] = useState(names[0]!);
  const Section = sections[name]!;
  return (
    <Section
      header={
        <>
          <TabTitle>{title}</TabTitle>
          <Choices
            kind="tab"
            label={`${title} sections`}
            options={optionsOf(names)}
            value={name}
            onChange={setName}
          />
        </>
      }
    />
  );
}
