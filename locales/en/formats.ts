export const formats = {
  // These three are date-fns patterns.
  time: 'h:mm aaa',
  dayAndTime: 'd MMM, h:mm aaa',
  dateTime: 'd MMM yyyy, h:mm aaa',
  moneyUnits: { thousand: 'K', lakh: 'L', crore: 'Cr', million: 'M', billion: 'B' },
};
