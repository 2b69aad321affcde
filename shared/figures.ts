// Arithmetic on daily figures.
import type { DailyStat } from './model';

export type Figures = Omit<DailyStat, 'memberId' | 'date'>;

export const NO_FIGURES: Figures = { calls: 0, answered: 0, missed: 0, talkSec: 0, ratingSum: 0, ratingCount: 0 };

export const sumFigures = (days: Figures[]): Figures =>
  days.reduce(
    (sum, day) => ({
      calls: sum.calls + day.calls,
      answered: sum.answered + day.answered,
      missed: sum.missed + day.missed,
      talkSec: sum.talkSec + day.talkSec,
      ratingSum: sum.ratingSum + day.ratingSum,
      ratingCount: sum.ratingCount + day.ratingCount,
    }),
    NO_FIGURES,
  );

/** Rounds in whole tenths, since `toFixed` alone would show 87 / 20 as 4.3. */
export const averageRating = ({ ratingSum, ratingCount }: Pick<Figures, 'ratingSum' | 'ratingCount'>): string =>
  ratingCount === 0 ? '—' : (Math.round((ratingSum * 10) / ratingCount) / 10).toFixed(1);
