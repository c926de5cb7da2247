import { clamp, meanBy, range } from 'es-toolkit';

import { getDayOfMonthBin, getWeekdayBin, type DayNumber } from './day-number';

// A hazard is the probability that an invoice is paid on a day, given that it is unpaid at the start of that day.
// An offset is the days from the invoice's due date to that day.

const MIN_OFFSET = -90;
const MAX_OFFSET = 365;
const OFFSETS = range(MIN_OFFSET, MAX_OFFSET + 1);

/** The hazard at an offset that no invoice of the company has reached. */
const DEFAULT_HAZARD = 0.03;
/** The exposure, in invoices of mean weight, that each prior counts for. */
const DEFAULT_PRIOR_WEIGHT = 1;
const COMPANY_PRIOR_WEIGHT = 5;
/** Added to a calendar bin's observed and expected payments, which keeps the factor of a sparse bin near 1. */
const CALENDAR_PRIOR_WEIGHT = 2;

/** The days, from `firstDay` to `lastDay`, that an invoice was seen to start unpaid. There may be none. */
export interface Observation {
  amount: number;
  dueDay: DayNumber;
  firstDay: DayNumber;
  lastDay: DayNumber;
  /** Whether the invoice was paid on `lastDay`. */
  isPaid: boolean;
}

export type Hazard = (day: DayNumber, dueDay: DayNumber) => number;

/**
 * `paidWeight` is `weight` on the day of payment, and 0 on other days. It takes no object, because allocating one for
 * each of millions of days makes the forecast several times slower.
 */
type DayVisitor = (day: DayNumber, dueDay: DayNumber, weight: number, paidWeight: number) => void;

export function fitCompanyHazard(observations: Observation[]): Hazard {
  return fitOffsetHazard(observations, () => DEFAULT_HAZARD, DEFAULT_PRIOR_WEIGHT);
}

export function fitCustomerHazard(observations: Observation[], companyHazard: Hazard): Hazard {
  const offsetHazard = fitOffsetHazard(observations, companyHazard, COMPANY_PRIOR_WEIGHT);
  const weekdayHazard = applyCalendarFactor(observations, offsetHazard, getWeekdayBin);
  const calendarHazard = applyCalendarFactor(observations, weekdayHazard, getDayOfMonthBin);
  return (day, dueDay) => Math.min(calendarHazard(day, dueDay), 1);
}

/** Estimates the hazard at each offset, shrunk toward `priorHazard` where the exposure is small. */
function fitOffsetHazard(observations: Observation[], priorHazard: Hazard, priorWeight: number): Hazard {
  const exposures = OFFSETS.map(() => 0);
  const paidWeights = OFFSETS.map(() => 0);
  visitExposureDays(observations, (day, dueDay, weight, paidWeight) => {
    addToBin(exposures, getOffsetIndex(day - dueDay), weight);
    addToBin(paidWeights, getOffsetIndex(day - dueDay), paidWeight);
  });

  const smoothedExposures = smoothByOffset(exposures);
  const smoothedPaidWeights = smoothByOffset(paidWeights);
  return (day, dueDay) => {
    const index = getOffsetIndex(day - dueDay);
    const paidWeight = (smoothedPaidWeights[index] ?? 0) + priorWeight * priorHazard(day, dueDay);
    return paidWeight / ((smoothedExposures[index] ?? 0) + priorWeight);
  };
}

/** Scales `hazard` by the ratio of observed to expected payments in each calendar bin. */
function applyCalendarFactor(observations: Observation[], hazard: Hazard, getBin: (day: DayNumber) => number): Hazard {
  const observedWeights: number[] = [];
  const expectedWeights: number[] = [];
  visitExposureDays(observations, (day, dueDay, weight, paidWeight) => {
    addToBin(observedWeights, getBin(day), paidWeight);
    addToBin(expectedWeights, getBin(day), weight * hazard(day, dueDay));
  });

  return (day, dueDay) => {
    const observedWeight = (observedWeights[getBin(day)] ?? 0) + CALENDAR_PRIOR_WEIGHT;
    const expectedWeight = (expectedWeights[getBin(day)] ?? 0) + CALENDAR_PRIOR_WEIGHT;
    return (hazard(day, dueDay) * observedWeight) / expectedWeight;
  };
}

/** An invoice's weight is the square root of its amount, scaled to a mean of 1 over `observations`. */
function visitExposureDays(observations: Observation[], visitDay: DayVisitor): void {
  const meanRoot = meanBy(observations, ({ amount }) => Math.sqrt(amount));
  for (const { amount, dueDay, firstDay, lastDay, isPaid } of observations) {
    const weight = Math.sqrt(amount) / meanRoot;
    for (let day = firstDay; day <= lastDay; day++) {
      visitDay(day, dueDay, weight, isPaid && day === lastDay ? weight : 0);
    }
  }
}

/** Sums each offset's value with those within a fifth of the offset, since data thins out far from the due date. */
function smoothByOffset(values: number[]): number[] {
  const prefixSums = [0];
  for (const value of values) prefixSums.push((prefixSums.at(-1) ?? 0) + value);

  return OFFSETS.map((offset) => {
    const radius = Math.floor(Math.abs(offset) / 5);
    return (prefixSums[getOffsetIndex(offset + radius) + 1] ?? 0) - (prefixSums[getOffsetIndex(offset - radius)] ?? 0);
  });
}

function getOffsetIndex(offset: number): number {
  return clamp(offset, MIN_OFFSET, MAX_OFFSET) - MIN_OFFSET;
}

function addToBin(bins: number[], index: number, value: number): void {
  bins[index] = (bins[index] ?? 0) + value;
}
