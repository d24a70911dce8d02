import { type Snapshot } from '@/domain/glance/snapshot';

import { type GlanceFace, glanceFace, restingFace } from './glance-face';

export type WidgetFaces = {
  byDate: Record<string, GlanceFace>;
  otherwise: GlanceFace;
};

/** What the Android widget looks its own date up in, each time it is drawn. */
export function widgetFaces(snapshot: Snapshot): WidgetFaces {
  const date = snapshot.lastStampDate;
  return {
    byDate: date ? { [date]: glanceFace(snapshot, date) } : {},
    otherwise: restingFace(snapshot),
  };
}
