import type { Language } from '@/domain/settings';

export interface SampleText {
  playerName: string;
  teamNames: [string, string];
  league: string;
  opponents: string[];
  venues: string[];
  memos: string[];
  practiceTitles: Record<'batting' | 'pitching' | 'fielding', string>;
  practiceVenue: string;
  practiceNotes: string;
}

export const SAMPLE_TEXT: Record<Language, SampleText> = {
  en: {
    playerName: 'Jiho Han',
    teamNames: ['Mapo Herons', 'Office Comets'],
    league: 'Riverside Sunday League',
    opponents: [
      'River Cats',
      'Blue Jackets',
      'Night Owls',
      'Old Boys',
      'Iron Mules',
      'Harbor Kings',
    ],
    venues: ['Nanji Field 2', 'Riverside Park', 'Sinwol Ballpark'],
    memos: [
      'Stayed back on the slow stuff. Keep that timing.',
      'Wind blowing in all day. Good reads on the bases.',
      'Chased the high fastball twice. Lay off next time.',
    ],
    practiceTitles: {
      batting: 'Batting cage',
      pitching: 'Bullpen',
      fielding: 'Infield drills',
    },
    practiceVenue: 'Indoor center',
    practiceNotes: 'Shorter stride, eyes level.',
  },
  ko: {
    playerName: '한지호',
    teamNames: ['마포 헤런스', '오피스 코메츠'],
    league: '한강 일요리그',
    opponents: [
      '리버캣츠',
      '블루재킷스',
      '나이트아울스',
      '올드보이즈',
      '아이언뮬스',
      '하버킹스',
    ],
    venues: ['난지 제2야구장', '한강 시민구장', '신월 야구장'],
    memos: [
      '변화구에 중심이 안 무너졌다. 이 타이밍 기억하자!',
      '하루 종일 맞바람. 주루 판단은 좋았다.',
      '높은 공에 두 번 속았다. 다음엔 참자.',
    ],
    practiceTitles: {
      batting: '타격 연습',
      pitching: '불펜 피칭',
      fielding: '내야 펑고',
    },
    practiceVenue: '실내 연습장',
    practiceNotes: '스트라이드는 짧게, 시선은 수평으로.',
  },
};
