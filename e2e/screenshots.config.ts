import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { LANGUAGES, THEME_NAMES } from '@/domain/settings';

import { baseConfig, PROJECT_ROOT } from './support/baseConfig';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

const projects = VIEWPORTS.flatMap(viewport =>
  THEME_NAMES.flatMap(theme =>
    LANGUAGES.map(language => {
      const name = `${theme}-${language}-${viewport.width}`;
      const screenshotDirectory = path.join(
        PROJECT_ROOT,
        'output/screenshots',
        name,
      );
      return { name, use: { viewport, theme, language, screenshotDirectory } };
    }),
  ),
);

export default defineConfig(baseConfig, { testDir: 'screens', projects });
