import { APP_URL } from './environment';

/** Has Metro build the bundle once, so that the first test's timeout does not include it. */
export default async function buildBundle() {
  const html = await (await fetch(APP_URL)).text();
  const [, bundlePath] = /<script src="([^"]+)"/.exec(html);
  const response = await fetch(new URL(bundlePath, APP_URL));
  const body = await response.text();
  if (!response.ok) throw new Error(`Bundling failed with status=${response.status}: ${body}`);
}
