// Usage: npm run screenshots -- [--variant softLight] [--filter home] [--skip-build]
const path = require('node:path');
const { parseArgs } = require('node:util');
const { buildPreview, PHONE, PROJECT_DIRECTORY, SMALL_PHONE, startPreview } = require('../preview');
const { enlargeText } = require('./enlargeText');
const { STATES } = require('./states');

const SETTLE_DELAY_MS = 350;

const VARIANTS = {
  softLight: {},
  dusk: { theme: 'dusk' },
  sage: { theme: 'sage' },
  highContrast: { theme: 'highContrast' },
  small: { device: SMALL_PHONE },
  largeText: { device: SMALL_PHONE, fontScale: 2 },
};

async function captureState(preview, variantName, stateName) {
  const { theme = 'softLight', device = PHONE, fontScale = 1 } = VARIANTS[variantName];
  const { scenario = 'sample', time, steps = [] } = STATES[stateName];
  const page = await preview.openPage({ query: { scenario, theme, fontScale }, device, time });
  try {
    if (fontScale !== 1) await page.evaluate(enlargeText, fontScale);
    await page.getByRole('heading').first().waitFor();
    for (const runStep of steps) await runStep(page);
    await page.waitForTimeout(SETTLE_DELAY_MS);
  } catch (error) {
    console.error(`${variantName}/${stateName}: ${error.message}`);
    process.exitCode = 1;
  }
  const filePath = path.join(PROJECT_DIRECTORY, 'screenshots', variantName, `${stateName}.png`);
  await page.screenshot({ path: filePath });
  await page.close();
}

async function captureScreenshots() {
  const { values: options } = parseArgs({
    options: {
      variant: { type: 'string', multiple: true, default: Object.keys(VARIANTS) },
      filter: { type: 'string', default: '' },
      'skip-build': { type: 'boolean' },
    },
  });
  const stateNames = Object.keys(STATES).filter((name) => new RegExp(options.filter).test(name));

  if (!options['skip-build']) buildPreview();
  const preview = await startPreview();
  await Promise.all(
    options.variant.map(async (variantName) => {
      for (const stateName of stateNames) await captureState(preview, variantName, stateName);
    }),
  );
  await preview.close();
  console.log(`Wrote ${stateNames.length * options.variant.length} files to screenshots/`);
}

captureScreenshots();
