import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Rect } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ChartFrame } from '@/components/charts/ChartFrame';
import { SectionHeader } from '@/components/SectionHeader';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/describeLines';
import type { PracticeWeek } from '@/storage/practiceTotals';
import { useAppTheme } from '@/theme/useAppTheme';

import { describeDuration, MINUTES_PER_HOUR } from './describeInsights';

const BAR_WIDTH_RATIO = 0.7;
/** Keeps a week without practice visible, so that it can be selected. */
const MIN_BAR_HEIGHT = 2;
const MIN_AXIS_HOURS = 1;

/** `weeks` must not be empty. */
export function WeeklyActivityCard({
  weeks,
}: {
  weeks: PracticeWeek[];
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDate, formatNumber } = useFormatters();
  const [chosenStartDate, setChosenStartDate] = useState<string>();
  const selectedWeek =
    weeks.find(week => week.startDate === chosenStartDate) ?? weeks.at(-1)!;
  const maxMinutes = Math.max(...weeks.map(week => week.minutes));
  const weekText = t('insights.practice.weekOf', {
    date: formatDate(selectedWeek.startDate, 'monthDay'),
  });
  const workloadText = joinParts([
    t('insights.practice.count', { count: selectedWeek.practiceCount }),
    selectedWeek.minutes > 0 && describeDuration(selectedWeek.minutes, t),
  ]);

  return (
    <Card>
      <SectionHeader
        title={t('insights.practice.weekly')}
        caption={t('insights.practice.hoursLabel')}
      />
      <View>
        <AppText variant="captionStrong">{weekText}</AppText>
        <AppText variant="micro" color="onSurfaceVariant">
          {workloadText}
        </AppText>
      </View>
      <ChartFrame
        summary={t('insights.practice.weeklySummary', {
          activeCount: weeks.filter(week => week.practiceCount > 0).length,
          weekCount: weeks.length,
          maximum: describeDuration(maxMinutes, t),
        })}
        xLabels={weeks.map(week => formatDate(week.startDate, 'shortMonth'))}
        yDomain={[0, Math.max(MIN_AXIS_HOURS, maxMinutes / MINUTES_PER_HOUR)]}
        formatTick={formatNumber}
        selectedIndex={weeks.indexOf(selectedWeek)}
        selectedText={joinParts([weekText, workloadText])}
        onSelect={index => setChosenStartDate(weeks[index]?.startDate)}
      >
        {({ xScale, yScale, columnWidth }) =>
          weeks.map((week, index) => {
            const width = columnWidth * BAR_WIDTH_RATIO;
            const height = Math.max(
              MIN_BAR_HEIGHT,
              yScale(0) - yScale(week.minutes / MINUTES_PER_HOUR),
            );
            const barColor = week.minutes > 0 ? 'practice' : 'outline';
            return (
              <Rect
                key={week.startDate}
                x={xScale(index) - width / 2}
                y={yScale(0) - height}
                width={width}
                height={height}
                rx={1.5}
                fill={colors[week === selectedWeek ? 'statValue' : barColor]}
              />
            );
          })
        }
      </ChartFrame>
    </Card>
  );
}
