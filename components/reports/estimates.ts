import { toDecimal, toHundredths, type Amount, type ReportFigure } from '@chukta/core';

export function isEstimate(figureType: ReportFigure['type']): boolean {
  return figureType === 'projected' || figureType === 'forecast';
}

/** Rounds to a whole currency unit for display, since hundredths would overstate an estimate's precision. */
export function roundEstimate(amount: Amount): Amount {
  return toHundredths(Math.round(toDecimal(amount)));
}
