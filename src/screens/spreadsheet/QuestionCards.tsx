import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ChoiceField } from '@/components/form/ChoiceField';
import { NumberField } from '@/components/form/NumberField';
import { SelectField } from '@/components/form/SelectField';
import { createOptions } from '@/components/option';
import type { ImportReview } from '@/hooks/useImportReview';
import { translateIssue } from '@/i18n/translateIssue';
import { yearSchema } from '@/spreadsheet/convertRows';
import { SHARED_STAT_OWNERS } from '@/spreadsheet/matchColumns';
import { COMBINED_WALKS_MODES } from '@/spreadsheet/readLines';

/** A year with fewer digits is still being typed, so it shows no error. */
const MIN_FOUR_DIGIT_YEAR = 1000;

function QuestionCard({
  question,
  children,
}: {
  question: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {question}
      </AppText>
      {children}
    </Card>
  );
}

export function QuestionCards({
  review,
}: {
  review: ImportReview;
}): ReactElement {
  const { t } = useTranslation();
  const { analysis, ambiguousHeaders, answers, updateAnswers } = review;
  const {
    needsYear,
    dateOrders,
    ambiguousDate,
    combinedWalksHeader,
    playerNames,
  } = analysis;
  const isTypingYear = (answers.year ?? 0) < MIN_FOUR_DIGIT_YEAR;
  const yearIssue = isTypingYear
    ? undefined
    : yearSchema.safeParse(answers.year).error?.issues[0];
  return (
    <>
      {playerNames.length > 1 && (
        <QuestionCard question={t('importReview.playerQuestion')}>
          <SelectField
            label={t('importReview.playerName')}
            options={createOptions(
              [null, ...playerNames],
              name => name ?? t('importReview.choose'),
            )}
            value={answers.playerName}
            onChange={playerName => updateAnswers({ playerName })}
          />
        </QuestionCard>
      )}
      {needsYear && (
        <QuestionCard question={t('importReview.yearQuestion')}>
          <NumberField
            label={t('importReview.year')}
            placeholder={t('importReview.yearPlaceholder')}
            value={answers.year}
            error={yearIssue && translateIssue(yearIssue, t)}
            onChange={year => updateAnswers({ year })}
          />
        </QuestionCard>
      )}
      {dateOrders.length > 1 && (
        <QuestionCard
          question={t('importReview.orderQuestion', {
            date: ambiguousDate ?? '',
          })}
        >
          <ChoiceField
            label={t('importReview.order')}
            options={createOptions(dateOrders, order =>
              t(`importReview.orders.${order}`),
            )}
            value={answers.dateOrder}
            onChange={dateOrder => updateAnswers({ dateOrder })}
          />
        </QuestionCard>
      )}
      {ambiguousHeaders.length > 0 && (
        <QuestionCard
          question={t('importReview.ownerQuestion', {
            headers: ambiguousHeaders.join(', '),
          })}
        >
          <ChoiceField
            label={t('importReview.owner')}
            options={createOptions(SHARED_STAT_OWNERS, owner =>
              t(`importReview.owners.${owner}`),
            )}
            value={answers.owner}
            onChange={owner => updateAnswers({ owner })}
          />
        </QuestionCard>
      )}
      {combinedWalksHeader !== null && (
        <QuestionCard
          question={t('importReview.walksQuestion', {
            header: combinedWalksHeader,
          })}
        >
          <ChoiceField
            label={t('importReview.walks')}
            options={createOptions(COMBINED_WALKS_MODES, mode =>
              t(`importReview.walksModes.${mode}`),
            )}
            value={answers.combinedWalks}
            onChange={combinedWalks => updateAnswers({ combinedWalks })}
          />
        </QuestionCard>
      )}
    </>
  );
}
