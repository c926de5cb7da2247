export const vouchers = {
  Sales: 'बिक्री',
  Receipt: 'रसीद',
  'Credit Note': 'क्रेडिट नोट',
  'Debit Note': 'डेबिट नोट',
  'Opening Balance': 'ओपनिंग बैलेंस',
  Adjustment: 'एडजस्टमेंट',
  Reversal: 'रिवर्सल',
  Journal: 'जर्नल',
  Void: 'रद्द',
};
