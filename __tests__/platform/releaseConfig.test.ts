import { releaseConfigSchema } from '@/platform/releaseConfig';

import releaseConfig from '../../release.config.json';

test('release.config.json is valid', () => {
  expect(releaseConfigSchema.parse(releaseConfig)).toEqual(releaseConfig);
});

test.each(['http://api.example.com', 'api.example.com', 'https://', ''])(
  'refuses the API address "%s"',
  apiBaseUrl => {
    expect(() =>
      releaseConfigSchema.parse({ ...releaseConfig, apiBaseUrl }),
    ).toThrow('Expected an https:// URL');
  },
);
