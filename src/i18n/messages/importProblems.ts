import { defineMessages } from '../defineMessages';

export const importProblems = defineMessages({
  en: {
    empty:
      'No games were found in it. It needs a row of column names with games below.',
    unsupported: "It isn't an XLSX or CSV file. Save it as one and try again.",
    legacyOrEncrypted:
      "It's an old XLS file, or it has a password. Save it as XLSX with no password.",
    corrupted: "It's damaged. Open it in Excel, save it again and retry.",
    unbalancedQuote:
      'Row {{rowNumber}} has a stray quotation mark ("). Remove it and try again.',
    fileTooLarge: "It's larger than the {{fileMegabytes}} MB limit.",
    contentTooLarge:
      'Its sheets hold more than the {{xmlMegabytes}} MB limit. Save just the games as CSV.',
    tooManyRows:
      'It goes past row {{rows, number}}. Split it into smaller files.',
    tooManyColumns:
      "It has more than {{columns}} columns. Delete the ones you don't need.",
    extraCells:
      'It has more cells than there are column names. Look for a stray comma.',
    otherTable:
      "It's in a second table with other columns. Move that table to its own sheet.",
    missingInnings:
      'It has pitching numbers but no innings. Enter 0 if there were no outs.',
    multipleDecisions: 'Mark only one of win, loss, save and hold.',
    resultMismatch: "The result doesn't agree with the score.",
    unreadable: '"{{cell}}" can\'t be read.',
  },
  ko: {
    empty:
      '경기를 찾지 못했어요. 열 이름이 적힌 행과 그 아래 경기 기록이 필요해요.',
    unsupported: 'XLSX나 CSV 파일이 아니에요. 둘 중 하나로 저장해 주세요.',
    legacyOrEncrypted:
      '예전 XLS 파일이거나 암호가 걸려 있어요. 암호 없는 XLSX로 저장해 주세요.',
    corrupted: '파일이 손상됐어요. 엑셀에서 열어 다시 저장해 주세요.',
    unbalancedQuote:
      '{{rowNumber}}행에 짝이 맞지 않는 따옴표(")가 있어요. 지운 뒤 다시 시도해 주세요.',
    fileTooLarge: '파일이 {{fileMegabytes}}MB보다 커요.',
    contentTooLarge:
      '시트 내용이 {{xmlMegabytes}}MB보다 커요. 경기 기록만 CSV로 저장해 주세요.',
    tooManyRows: '{{rows, number}}행을 넘어요. 파일을 나눠 주세요.',
    tooManyColumns: '열이 {{columns}}개를 넘어요. 필요 없는 열을 지워 주세요.',
    extraCells:
      '열 이름보다 칸이 많아요. 쉼표가 잘못 들어갔는지 확인해 주세요.',
    otherTable: '열 구성이 다른 두 번째 표예요. 다른 시트로 옮겨 주세요.',
    missingInnings:
      '투구 기록은 있는데 이닝이 비어 있어요. 아웃이 없었다면 0을 적어 주세요.',
    multipleDecisions: '승, 패, 세이브, 홀드 중 하나만 표시해 주세요.',
    resultMismatch: '승패와 점수가 맞지 않아요.',
    unreadable: '"{{cell}}" 값을 읽을 수 없어요.',
  },
});
