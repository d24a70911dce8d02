import '@expo/metro-runtime';
import './phone-like.css';

import { start } from '@/shell/start';

import { mountPanel } from './panel/panel';
import { openPreview } from './preview';

void openPreview().then((preview) => {
  // The flows and the benchmark work the stand-ins through this, as the panel does.
  Object.assign(window, { preview });
  start(preview.phone.services);
  mountPanel(preview);
});
