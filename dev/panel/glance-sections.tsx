import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { instant, localDate } from '@/domain/calendar/dates';
import { type Outcome, OUTCOMES } from '@/domain/journal/model';
import { OUTCOME_LABELS } from '@/domain/words/labels';
import { type WatchStatus } from '@/services/glance/glance';
import { glanceFace } from '@/services/glance/glance-face';
import { openLink } from '@/shell/links';

import { type Phone } from '../stand-ins/phone';
import { Pick, Section, Tick } from './controls';
import { useNow } from './use-now';

const WATCH_STATUSES: WatchStatus[] = [
  'ready',
  'notInstalled',
  'unpaired',
  'unsupported',
];

function OutcomeButtons({
  verb,
  onLog,
}: {
  verb: string;
  onLog: (outcome: Outcome) => void;
}): ReactNode {
  return OUTCOMES.map((outcome) => (
    <button
      key={outcome}
      onClick={() => onLog(outcome)}
    >{`${verb} “${OUTCOME_LABELS[outcome]}”`}</button>
  ));
}

export function GlanceSections({ phone }: { phone: Phone }): ReactNode {
  const { glance } = phone.services;
  const { snapshot, watchSnapshot, watchOutbox, watchStatus, isWatchOffline } =
    useStore(phone.world);
  const [reply, setReply] = useState('');
  const now = useNow(phone);
  const face = snapshot && glanceFace(snapshot, localDate(now));
  const isLive = (snapshot?.liveUntil ?? '') > instant(now);
  const onWatch = watchSnapshot?.quest;

  return (
    <>
      <Section title="Watch">
        <Pick
          label="Pairing"
          values={WATCH_STATUSES}
          value={watchStatus}
          onChange={(status) => phone.world.setState({ watchStatus: status })}
        />
        <Tick
          label="Phone out of reach"
          on={isWatchOffline}
          onChange={glance.setWatchOffline}
        />
        <p>{`${onWatch ? `${onWatch.title} · Difficulty ${onWatch.difficulty}` : 'No current quest'} · ${watchOutbox.length} queued`}</p>
        {onWatch && watchStatus === 'ready' && (
          <OutcomeButtons verb="Tap" onLog={glance.logOnWatch} />
        )}
      </Section>
      <Section title="Widget">
        {face && (
          <button
            onClick={() => openLink(face.link)}
          >{`${face.title}\n${face.detail} · ${face.stamps}`}</button>
        )}
      </Section>
      <Section title="Live activity">
        {face && isLive ? (
          <button onClick={() => openLink(face.link)}>{face.title}</button>
        ) : (
          <p>Not running</p>
        )}
      </Section>
      <Section title="Shortcuts">
        <button onClick={() => openLink('daresay://current')}>
          Show my quest
        </button>
        <button onClick={() => openLink('daresay://quick-log')}>
          Log by link, as on Android
        </button>
        <OutcomeButtons
          verb="Say"
          onLog={(outcome) =>
            setReply(
              glance.logByShortcut(outcome)
                ? 'Logged.'
                : 'There is no current quest, so nothing was logged.'
            )
          }
        />
        <p>{reply}</p>
      </Section>
    </>
  );
}
