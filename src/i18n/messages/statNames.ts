import { defineMessages } from '../defineMessages';

export const statNames = defineMessages({
  en: {
    batting: {
      gameCount: {
        label: 'G',
        name: 'Games',
      },
      pa: {
        label: 'PA',
        name: 'Plate appearances',
      },
      ab: {
        label: 'AB',
        name: 'At-bats',
      },
      h: {
        label: 'H',
        name: 'Hits',
      },
      doubles: {
        label: '2B',
        name: 'Doubles',
      },
      triples: {
        label: '3B',
        name: 'Triples',
      },
      hr: {
        label: 'HR',
        name: 'Home runs',
      },
      rbi: {
        label: 'RBI',
        name: 'Runs batted in',
      },
      r: {
        label: 'R',
        name: 'Runs',
      },
      bb: {
        label: 'BB',
        name: 'Walks',
      },
      hbp: {
        label: 'HBP',
        name: 'Hit by pitch',
      },
      so: {
        label: 'SO',
        name: 'Strikeouts',
      },
      sf: {
        label: 'SF',
        name: 'Sacrifice flies',
      },
      sh: {
        label: 'SH',
        name: 'Sacrifice bunts',
      },
      sb: {
        label: 'SB',
        name: 'Stolen bases',
      },
      cs: {
        label: 'CS',
        name: 'Caught stealing',
      },
      avg: {
        label: 'AVG',
        name: 'Batting average',
      },
      obp: {
        label: 'OBP',
        name: 'On-base percentage',
      },
      slg: {
        label: 'SLG',
        name: 'Slugging percentage',
      },
      ops: {
        label: 'OPS',
        name: 'On-base plus slugging',
      },
    },
    pitching: {
      gameCount: {
        label: 'G',
        name: 'Games pitched',
      },
      wins: {
        label: 'W',
        name: 'Wins',
      },
      losses: {
        label: 'L',
        name: 'Losses',
      },
      saves: {
        label: 'SV',
        name: 'Saves',
      },
      holds: {
        label: 'HLD',
        name: 'Holds',
      },
      innings: {
        label: 'IP',
        name: 'Innings pitched',
      },
      h: {
        label: 'H',
        name: 'Hits allowed',
      },
      r: {
        label: 'R',
        name: 'Runs allowed',
      },
      er: {
        label: 'ER',
        name: 'Earned runs',
      },
      bb: {
        label: 'BB',
        name: 'Walks allowed',
      },
      hbp: {
        label: 'HBP',
        name: 'Hit batters',
      },
      so: {
        label: 'SO',
        name: 'Batters struck out',
      },
      hr: {
        label: 'HR',
        name: 'Homers allowed',
      },
      pitches: {
        label: 'NP',
        name: 'Pitch count',
      },
      era: {
        label: 'ERA',
        name: 'Earned run average',
      },
      whip: {
        label: 'WHIP',
        name: 'Walks and hits per inning',
      },
      strikeoutsPerNine: {
        label: 'K/9',
        name: 'Strikeouts per nine innings',
      },
      scaledEra: {
        label: 'ERA/{{innings}}',
        name: 'Earned runs per {{innings}} innings',
      },
    },
  },
  ko: {
    batting: {
      gameCount: {
        label: '경기',
        name: '경기',
      },
      pa: {
        label: '타석',
        name: '타석',
      },
      ab: {
        label: '타수',
        name: '타수',
      },
      h: {
        label: '안타',
        name: '안타',
      },
      doubles: {
        label: '2루타',
        name: '2루타',
      },
      triples: {
        label: '3루타',
        name: '3루타',
      },
      hr: {
        label: '홈런',
        name: '홈런',
      },
      rbi: {
        label: '타점',
        name: '타점',
      },
      r: {
        label: '득점',
        name: '득점',
      },
      bb: {
        label: '볼넷',
        name: '볼넷',
      },
      hbp: {
        label: '사구',
        name: '몸에 맞는 공',
      },
      so: {
        label: '삼진',
        name: '삼진',
      },
      sf: {
        label: '희비',
        name: '희생플라이',
      },
      sh: {
        label: '희타',
        name: '희생번트',
      },
      sb: {
        label: '도루',
        name: '도루',
      },
      cs: {
        label: '도루자',
        name: '도루자',
      },
      avg: {
        label: '타율',
        name: '타율',
      },
      obp: {
        label: '출루율',
        name: '출루율',
      },
      slg: {
        label: '장타율',
        name: '장타율',
      },
      ops: {
        label: 'OPS',
        name: 'OPS',
      },
    },
    pitching: {
      gameCount: {
        label: '경기',
        name: '등판 경기',
      },
      wins: {
        label: '승',
        name: '승',
      },
      losses: {
        label: '패',
        name: '패',
      },
      saves: {
        label: '세이브',
        name: '세이브',
      },
      holds: {
        label: '홀드',
        name: '홀드',
      },
      innings: {
        label: '이닝',
        name: '이닝',
      },
      h: {
        label: '피안타',
        name: '피안타',
      },
      r: {
        label: '실점',
        name: '실점',
      },
      er: {
        label: '자책',
        name: '자책점',
      },
      bb: {
        label: '볼넷',
        name: '볼넷 허용',
      },
      hbp: {
        label: '사구',
        name: '사구 허용',
      },
      so: {
        label: '탈삼진',
        name: '탈삼진',
      },
      hr: {
        label: '피홈런',
        name: '피홈런',
      },
      pitches: {
        label: '투구수',
        name: '투구수',
      },
      era: {
        label: '평균자책점',
        name: '평균자책점',
      },
      whip: {
        label: 'WHIP',
        name: 'WHIP',
      },
      strikeoutsPerNine: {
        label: 'K/9',
        name: 'K/9',
      },
      scaledEra: {
        label: 'ERA/{{innings}}',
        name: '{{innings}}이닝 기준 평균자책점',
      },
    },
  },
});
