const { execFileSync } = require('node:child_process');
const http = require('node:http');
const path = require('node:path');
const { chromium } = require('playwright-core');
const serveStatic = require('serve-handler');

const PROJECT_DIRECTORY = path.dirname(__dirname);
const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev', 'dist');

const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

/** Exports the dev entry point for the browser. */
function buildPreview() {
  execFileSync('npx', ['expo', 'export', '--platform', 'web', 'dev'], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function findChromium() {
  return (
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim()
  );
}

/** Serves the export on a loopback port and launches Chromium. */
async function startPreview() {
  const server = http.createServer((request, response) =>
    serveStatic(request, response, { public: BUILD_DIRECTORY }),
  );
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--font-render-hinting=none'],
  });

  async function openPage({ query = {}, device = PHONE, time = '2027-01-08T09:41:00Z' } = {}) {
    const page = await browser.newPage({
      viewport: device.viewport,
      deviceScaleFactor: 2,
      timezoneId: 'UTC',
      reducedMotion: 'reduce',
    });
    page.setDefaultTimeout(15_000);
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: device.insets });
    await page.clock.setSystemTime(time);
    await page.goto(`http://127.0.0.1:${server.address().port}/?${new URLSearchParams(query)}`);
    return page;
  }

  async function close() {
    await browser.close();
    server.close();
  }

  return { openPage, close };
}

/** Clicks the control with this accessible name; a string must match the whole name. */
function pressControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).first().click();
}

/** Clicks the position of `value` on a slider of 1 to 5. */
async function setSlider(page, name, value) {
  const slider = page.getByRole('slider', { name });
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: 4 + ((width - 8) * (value - 1)) / 4, y: height / 2 } });
}

module.exports = {
  PHONE,
  SMALL_PHONE,
  PROJECT_DIRECTORY,
  buildPreview,
  startPreview,
  pressControl,
  setSlider,
};
