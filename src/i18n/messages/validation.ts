import { defineMessages } from '../defineMessages';

export const validation = defineMessages({
  en: {
    required: 'Please fill this in.',
    chooseOne: 'Please choose one.',
    invalid: "This doesn't look right.",
    wholeNumber: 'Enter a whole number.',
    tooLong: 'Use up to {{limit, number}} characters.',
    tooShort: 'Use at least {{limit, number}} characters.',
    tooHigh: 'Enter {{limit}} or less.',
    tooLow: 'Enter {{limit}} or more.',
    hitsExceedAtBats: "Hits can't be more than at-bats.",
    extraBaseHitsExceedHits: "2B + 3B + HR can't be more than hits.",
    outcomesExceedPlateAppearances:
      "AB + BB + HBP + SF + SH can't be more than PA.",
    earnedRunsExceedRuns: "Earned runs can't be more than runs.",
    repeatOutOfRange: 'Pick a day from a week to a year after the first one.',
    dateTooFarAhead: "The date can't be more than a year ahead.",
  },
  ko: {
    required: '내용을 입력해 주세요.',
    chooseOne: '하나를 선택해 주세요.',
    invalid: '올바르지 않은 값이에요.',
    wholeNumber: '숫자를 입력해 주세요.',
    tooLong: '{{limit, number}}자까지 쓸 수 있어요.',
    tooShort: '{{limit, number}}자 이상 입력해 주세요.',
    tooHigh: '{{limit}} 이하로 입력해 주세요.',
    tooLow: '{{limit}} 이상으로 입력해 주세요.',
    hitsExceedAtBats: '안타는 타수보다 많을 수 없어요.',
    extraBaseHitsExceedHits: '2루타, 3루타, 홈런의 합이 안타보다 많아요.',
    outcomesExceedPlateAppearances:
      '타수, 볼넷, 사구, 희비, 희타의 합이 타석보다 많아요.',
    earnedRunsExceedRuns: '자책점은 실점보다 많을 수 없어요.',
    repeatOutOfRange: '첫 일정의 1주 뒤부터 1년 뒤 사이로 골라 주세요.',
    dateTooFarAhead: '1년 뒤까지의 날짜만 고를 수 있어요.',
  },
});
