import {
  checkIn,
  passOverCheckIn,
  putOffCheckIns,
} from '@/domain/attempts/check-ins';
import { type CheckInForm } from '@/domain/journal/forms';

import { type Core } from '../core';

export type CheckInActions = {
  checkIn(attemptId: string, form: CheckInForm): boolean;
  putOffCheckIn(): boolean;
  passOverCheckIn(attemptId: string): boolean;
};

export const checkInActions = ({ commit }: Core): CheckInActions => ({
  checkIn: (attemptId, form) =>
    commit((journal, moment) => checkIn(journal, { attemptId, form }, moment)),
  putOffCheckIn: () =>
    commit((journal, { today }) => putOffCheckIns(journal, today)),
  passOverCheckIn: (attemptId) =>
    commit((journal, { today }) => passOverCheckIn(journal, attemptId, today)),
});
