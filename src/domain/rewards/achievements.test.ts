import { QUEST, testApp } from '@test/test-app';

import { STATS } from '../journal/model';
import { JOURNEYS } from '../quests/catalog';
import { ACHIEVEMENTS, unlockedAt } from './achievements';

const log = (questId, fields) => (app) => app.log(questId, fields);
const usual = (fields) => log(QUEST.boldness2, fields);
const own = (fields) => (app) => app.log(app.createQuest('own', fields).id);
const afterDaysOff = (app) => {
  app.phone.passDays(3);
  app.log();
};
const times = (count, step) => Array(count).fill(step);

const PATHS = {
  'first-attempt': [(app) => app.goIn(QUEST.boldness2), usual()],
  'first-no': [usual(), usual({ outcome: 'no' })],
  'first-yes': [usual({ outcome: 'mixed' }), usual()],
  'high-fear': [
    usual({ fearLevel: 7 }),
    usual({ fearLevel: 9, outcome: 'didnt_happen' }),
    usual({ fearLevel: 8 }),
  ],
  'three-repeats': [
    usual(),
    usual({ outcome: 'didnt_happen' }),
    usual(),
    log(QUEST.resilience1),
    usual(),
  ],
  'own-quest': [usual(), own()],
  'ten-false-alarms': [
    usual({ fearCameTrue: 'partly' }),
    ...times(10, usual({ fearCameTrue: 'no' })),
  ],
  'ten-stamps': times(10, afterDaysOff),
  'journey-completed': JOURNEYS[1].questIds.map((id) => log(id)),
  'difficulty-five': [log(QUEST.professional3), log(QUEST.professional5)],
  'all-stats-100': STATS.flatMap((stat) =>
    times(2, own({ stat, difficulty: 5 }))
  ),
  'fifty-stamps': times(50, afterDaysOff),
};

it.each(ACHIEVEMENTS)(
  '$id is earned by the last step of its path, and celebrated once',
  ({ id }) => {
    const app = testApp();
    const celebrated = () =>
      app.state.reward.achievements.map((each) => each.id);
    for (const step of PATHS[id]) {
      expect(unlockedAt(app.journal, id)).toBeNull();
      step(app);
    }
    expect(celebrated()).toContain(id);
    app.log();
    expect(celebrated()).not.toContain(id);
  }
);
