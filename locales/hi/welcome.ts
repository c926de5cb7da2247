export const welcome = {
  headline: 'जानें किस पर बकाया है।\nभुगतान जल्दी पाएँ।',
  pitch: 'अपना बही-खाता एक बार जोड़ें। Chukta हर ओवरड्यू इनवॉइस दिखाता है और वसूली में मदद करता है।',
  overdueTitle: '₹86,400 ओवरड्यू',
  overdueDetail: 'इनवॉइस 2240 · 12 दिन की देरी',
  remindedTitle: 'रिमाइंडर पहुँच गया',
  remindedDetail: 'सोमवार, सुबह 9:00',
  receivedTitle: '₹86,400 मिले',
  receivedDetail: 'इनवॉइस 2240 से मिलान हुआ',
};
