import { APP_URL } from './environment';

/** Has Metro build the bundle, so that the first test's timeout does not include the build. */
export default async function buildBundle() {
  const html = await (await fetch(APP_URL)).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  const response = await fetch(APP_URL + bundlePath);
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`bundle build failed with status ${response.status}: ${body.slice(0, 2000)}`);
  }
}
