export const TABS = [
  { name: 'index', href: '/', icon: 'home' },
  { name: 'overdue', href: '/overdue', icon: 'clock' },
  { name: 'customers', href: '/customers', icon: 'users' },
  { name: 'payments', href: '/payments', icon: 'check-circle' },
  { name: 'reports', href: '/reports', icon: 'bar-chart-2' },
] as const;
