/** The width of a year or a short month name, in points. */
const LABEL_WIDTH = 28;
const MIN_LABEL_DISTANCE = 32;

export interface AxisLabel {
  text: string;
  x: number;
}

/** Keeps the first label of each run of equal texts, if it overlaps no other. */
export function selectAxisLabels(
  labels: readonly AxisLabel[],
  chartWidth: number,
): AxisLabel[] {
  const selectedLabels: AxisLabel[] = [];
  labels.forEach((label, index) => {
    const x = Math.min(label.x, chartWidth - LABEL_WIDTH / 2);
    const previousX = selectedLabels.at(-1)?.x ?? -Infinity;
    const startsRun = label.text !== labels[index - 1]?.text;
    if (startsRun && x - previousX >= MIN_LABEL_DISTANCE) {
      selectedLabels.push({ text: label.text, x });
    }
  });
  return selectedLabels;
}
