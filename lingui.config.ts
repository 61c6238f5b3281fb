import { defineConfig } from '@lingui/cli';
import { formatter } from '@lingui/format-json';

// English needs no catalog: a message's English text is its key in the others.
export default defineConfig({
  locales: ['es', 'it', 'pt-BR', 'ja'],
  catalogs: [
    {
      path: '<rootDir>/src/app/locales/{locale}',
      include: ['<rootDir>/src/{app,core,jobs,media,store}/**/*.{ts,tsx}'],
      exclude: ['**/*.{test,d}.ts'],
    },
  ],
  format: formatter({ style: 'minimal' }),
  // So that the messages of one screen lie together, for whoever corrects them.
  orderBy: 'origin',
});
