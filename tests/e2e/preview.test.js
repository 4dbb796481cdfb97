const { Buffer } = require('node:buffer');
const {
  buildPreview,
  pressControl,
  setSlider,
  SMALL_PHONE,
  startPreview,
} = require('../../scripts/preview');
const { enlargeText } = require('../../scripts/screenshots/enlargeText');

const BUILD_TIMEOUT_MS = 15 * 60_000;
const DRAG_PAUSE_MS = 1000;

let preview;
let page;

beforeAll(async () => {
  buildPreview();
  preview = await startPreview();
}, BUILD_TIMEOUT_MS);

afterEach(async () => {
  const pageErrors = await page.pageErrors();
  await page.close();
  expect(pageErrors).toEqual([]);
});

afterAll(() => preview.close());

async function pressButtons(...names) {
  for (const name of names) await pressControl(page, name);
}

const getField = (name) => page.getByRole('textbox', { name, exact: true });
const getButtonName = (name) =>
  page.getByRole('button', { name }).first().getAttribute('aria-label');

/** Resolves to whether the element comes fully into view within 10 s. */
function becomesFullyVisible(locator) {
  return locator.evaluate(
    (element) =>
      new Promise((resolve) => {
        const handleEntries = (entries) =>
          entries.at(-1).intersectionRatio >= 0.99 && resolve(true);
        new IntersectionObserver(handleEntries, { threshold: 0.99 }).observe(element);
        setTimeout(() => resolve(false), 10_000);
      }),
  );
}

async function dragHandle(name, distanceY) {
  const handle = page.getByRole('button', { name });
  // The list accepts a drag only after it has measured its items.
  await page.waitForTimeout(DRAG_PAUSE_MS);
  await handle.hover();
  const { x, y } = await handle.boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(DRAG_PAUSE_MS);
  await page.mouse.move(x + 22, y + 22 + distanceY, { steps: 20 });
  await page.waitForTimeout(DRAG_PAUSE_MS);
  await page.mouse.up();
  await page.waitForTimeout(DRAG_PAUSE_MS);
}

async function createFirstRoutine() {
  page = await preview.openPage();
  while (!(await page.getByText('Maybe later').isVisible())) await pressButtons('Next');
  await pressButtons('Create my first routine');
  await getField('Name').fill('Evening skin');
  await getField('Step 1').fill('Cleanse');
  await page.keyboard.press('Enter');
  await getField('Step 2').waitFor();
  await page.keyboard.type('Moisturize');
  await pressButtons('More points', 'Save routine');
}

describe('a fresh install on real storage', () => {
  it('keeps a Light log and its 2 points after a reload', async () => {
    await createFirstRoutine();
    await pressButtons('Check in');
    await setSlider(page, 'Energy', 2);
    await pressButtons('Save check-in', 'Evening skin, Light, 1 step', 'Finish Light · +2 points');
    await page.getByText('Light done').waitFor();
    await page.reload();
    expect(await getButtonName(/^Evening skin/)).toBe('Evening skin, Light done, +2 points');
  });

  it('moves the focus to the step that Return adds', async () => {
    await createFirstRoutine();
    expect(await getButtonName(/^Evening skin/)).toBe('Evening skin, Full, 2 steps');
  });

  it('keeps a picked photo, resized to 1600 px, after a reload', async () => {
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="3000" height="1500"/>';
    await createFirstRoutine();
    page.on('filechooser', (chooser) =>
      chooser.setFiles({ name: 'large.svg', mimeType: 'image/svg+xml', buffer: Buffer.from(svg) }),
    );
    await pressButtons(/^Evening skin/, 'Choose photo');
    await page.getByLabel('Open photo 1').waitFor();
    await pressButtons('Finish Light');
    await page.getByText('Light done').waitFor();
    await page.reload();
    await pressButtons('Open log for Evening skin');
    const size = await page
      .getByLabel('Open photo 1')
      .locator('img')
      .evaluate((image) => image.decode().then(() => [image.naturalWidth, image.naturalHeight]));
    expect(size).toEqual([1600, 800]);
  });
});

describe('a double tap on Save', () => {
  it('does not reach the tab bar below', async () => {
    page = await preview.openPage({ query: { scenario: 'sample' } });
    await pressButtons('Edit check-in');
    const { x, y, width, height } = await page.getByLabel('Save check-in').boundingBox();
    await page.clock.pauseAt('2027-01-08T10:00:00Z');
    for (let tapCount = 0; tapCount < 2; tapCount += 1) {
      await page.mouse.click(x + width * 0.6, y + height / 2);
      await page.getByLabel('Save check-in').waitFor({ state: 'detached' });
    }
    expect(await page.getByRole('tab', { selected: true }).innerText()).toContain('Home');
  });
});

describe('dragging', () => {
  beforeEach(async () => {
    page = await preview.openPage({ query: { scenario: 'sample' } });
    await pressControl(page, 'Routines', 'tab');
  });

  it('reorders routines', async () => {
    await dragHandle('Reorder Morning water', 130);
    await pressControl(page, 'Home', 'tab');
    expect(await getButtonName(/^(Morning water|Slow stretch), Light/)).toMatch(/^Slow stretch/);
  });

  it('reorders steps', async () => {
    await pressButtons(/^Evening skin, Every day/, 'Edit');
    await page.getByText('Your Light version').scrollIntoViewIfNeeded();
    await dragHandle('Reorder step 3', 50);
    expect(await getField('Step 4').inputValue()).toBe('Serum');
  });
});

describe('layout on a 320 x 568 screen', () => {
  async function openSmallPage(query) {
    page = await preview.openPage({ query, device: SMALL_PHONE });
  }

  it('scrolls to the first field error on Save', async () => {
    await openSmallPage({ scenario: 'empty' });
    await pressButtons('Create a routine');
    await getField('Name').fill('Bath');
    await pressButtons('Save routine');
    expect(await becomesFullyVisible(page.getByText('Add at least one step'))).toBe(true);
  });

  it('shows a save error without scrolling', async () => {
    await openSmallPage({ scenario: 'disk-full' });
    await pressButtons(/^Evening skin/, /^Finish Light/);
    expect(await becomesFullyVisible(page.getByRole('alert'))).toBe(true);
  });

  it.each(['Full', 'Light', 'Rest'])(
    'keeps %s tappable with the longest text at 200%%',
    async (name) => {
      await openSmallPage({ scenario: 'long-text', fontScale: 2 });
      await page.evaluate(enlargeText, 2);
      await pressButtons(/^1\. /);
      const tile = page.getByRole('radio', { name });
      await tile.click();
      expect(await tile.isChecked()).toBe(true);
    },
  );

  it('wraps an 80-character step at 200% text', async () => {
    await openSmallPage({ scenario: 'long-text', fontScale: 2 });
    await page.evaluate(enlargeText, 2);
    await pressButtons(/^1\. /);
    const { x, width } = await page.getByRole('checkbox').first().getByText(/slow/).boundingBox();
    expect(x + width).toBeLessThan(SMALL_PHONE.viewport.width);
  });

  it('draws a bar on the baseline of its day column', async () => {
    await openSmallPage({ scenario: 'sample' });
    await pressControl(page, 'Progress', 'tab');
    const bar = await page.getByTestId('bar-2027-01-08-light').boundingBox();
    const column = await page
      .getByLabel('Friday, January 8, 1 point')
      .locator('div')
      .first()
      .boundingBox();
    expect(bar.y + bar.height).toBeCloseTo(column.y + column.height, 0);
  });
});
