export interface ChartProps {
  /** The chart in words, for a screen reader. */
  summary: string;
  formatTick: (value: number) => string;
  /** The parent shows the values at this index as text. */
  selectedIndex: number | null;
  onSelect: (index: number) => void;
  height?: number;
}
