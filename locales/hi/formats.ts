export const formats = {
  time: 'B h:mm',
  dayAndTime: 'd MMM, B h:mm',
  dateTime: 'd MMM yyyy, B h:mm',
  moneyUnits: { thousand: ' हज़ार', lakh: ' लाख', crore: ' करोड़', million: ' मिलियन', billion: ' बिलियन' },
};
