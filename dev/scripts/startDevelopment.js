import { concurrently } from 'concurrently';

const COMMANDS = [
  { name: 'server', command: 'npm run --silent dev:server', env: { PORT: '8000' } },
  { name: 'phone', command: 'npm run --silent dev:phone' },
  { name: 'browser', command: 'npm run --silent dev:browser -- --port 8082' },
];

console.log(`
  Browser preview   http://localhost:8082
  Inbox and clock   http://localhost:8000/dev
  API               http://localhost:8000
  Phone (Metro)     http://localhost:8081
`);

concurrently(COMMANDS, {
  killOthersOn: ['failure', 'success'],
  prefixColors: ['auto'],
}).result.catch(() => {
  process.exitCode = 1;
});
