export interface SampleCustomer {
  name: string;
  /** A usual invoice, in rupees. */
  invoiceSize: number;
  orderIntervalDays: number;
  creditDays: number;
  /** How long after the due date the customer usually pays. */
  usualDaysLate: number;
}

const NAMES = [
  'Deccan Builders',
  'Orchid Pharma',
  'Kaveri Hardware',
  'Sunrise Electricals',
  'Lotus Interiors',
  'Nilgiri Stores',
  'Malabar Tiles & Sanitary',
  'Vindhya Engineering Works',
  'Konkan Marine Supplies',
  'Sahyadri Agro Tools',
  'Coromandel Lighting House',
  'Aravalli Cement Depot',
  'Narmada Pipes',
  'Tungabhadra Motors',
  'Banyan Furnishings',
  'Godavari Paints',
  'Indigo Facility Services',
  'Chambal Steel Traders',
  'Saffron Hotels',
  'Palar Plywood Mart',
  'Monsoon Roofing',
  'Teakwood Modular Kitchens',
  'Satpura Cold Storage',
  'Peacock Glass & Aluminium',
  'Mandovi Constructions',
  'Jasmine Home Needs',
  'Sharavati Pumps',
  'Copperline Switchgear',
  'Tapti Textiles',
  'Marigold Supermarket',
  'Periyar Solar Systems',
  'Granite City Developers',
  'Kabini Resorts',
  'Neem Tree Schools Trust',
  'Bluebell Packaging',
  'Vaigai Auto Parts',
  'Sandalwood Decor',
  'Hemavati Rice Mills',
  'Amber Fabricators',
  'Bhima Borewells',
];

// The lengths share no factor, so no two customers get the same combination.
const INVOICE_SIZES = [210_000, 140_000, 95_000, 60_000, 42_000, 26_000, 15_000];
const ORDER_INTERVALS = [18, 24, 30, 40, 55];
const CREDIT_DAYS = [30, 45, 30];
const USUAL_DAYS_LATE = [18, -2, 34, 62, 9, 3, 22, 0, 12, 45, 6];

function cycleValue(values: number[], index: number): number {
  return values[index % values.length] ?? 0;
}

/** The customers of an invented distributor of hardware and electrical goods. */
export const SAMPLE_CUSTOMERS: SampleCustomer[] = NAMES.map((name, index) => ({
  name,
  invoiceSize: cycleValue(INVOICE_SIZES, index),
  orderIntervalDays: cycleValue(ORDER_INTERVALS, index),
  creditDays: cycleValue(CREDIT_DAYS, index),
  usualDaysLate: cycleValue(USUAL_DAYS_LATE, index),
}));
