import { existsSync } from 'node:fs';

import { findChromiumPath } from '../render/chromium';

// npm checks Node through "engines", and the dev server checks PostgreSQL when it connects.
try {
  findChromiumPath();
  if (!existsSync('server/.venv/bin/flask')) {
    throw new Error("The server's packages are missing: run `poetry -C server install`.");
  }
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
