import './panel.css';

import { createRoot } from 'react-dom/client';

import { type Preview } from '../preview';
import { GlanceSections } from './glance-sections';
import { PhoneSections } from './phone-sections';
import { ReminderSection } from './reminder-section';
import { StoreSection } from './store-section';

/** The panel is a root of its own beside the body, so the app never knows of it. */
export function mountPanel(preview: Preview): void {
  const element = document.createElement('aside');
  element.id = 'panel';
  element.ariaLabel = 'Dev panel';
  document.documentElement.append(element);
  createRoot(element).render(
    <>
      <PhoneSections preview={preview} />
      <ReminderSection phone={preview.phone} />
      <StoreSection preview={preview} />
      <GlanceSections phone={preview.phone} />
    </>
  );
}
