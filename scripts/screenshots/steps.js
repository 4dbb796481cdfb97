const { pressControl, setSlider } = require('../preview');

// Each function returns a step: `(page) => Promise`.

const pressButton = (name) => (page) => pressControl(page, name);
const pressOption = (role, name) => (page) => pressControl(page, name, role);
const openTab = (name) => pressOption('tab', name);

const fillField = (name, text) => (page) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);

const waitForText = (text) => (page) => page.getByText(text).first().waitFor();

/** `configure` runs in the page and receives the fake services. */
const configureFakes = (configure) => (page) => page.evaluate(`(${configure})(devServices)`);

const scrollToText =
  (text, block = 'start') =>
  (page) =>
    page
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .last()
      .evaluate((element, alignment) => {
        element.style.scrollMargin = '32px';
        element.scrollIntoView({ block: alignment });
      }, block);

/** Edits the sample check-in, which has Tired and Hopeful selected. */
function editCheckIn(sliderValues, toggledEmotions = []) {
  return async (page) => {
    await pressControl(page, 'Edit check-in');
    for (const [name, value] of Object.entries(sliderValues)) await setSlider(page, name, value);
    for (const emotion of toggledEmotions) await pressControl(page, emotion, 'checkbox');
    await pressControl(page, 'Save check-in');
  };
}

const enterPasscode = (passcode) => async (page) => {
  await page.getByLabel('0 digits entered').waitFor();
  for (const digit of passcode) await pressControl(page, digit);
};

const setAppVisibility = (visibilityState) => (page) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);

module.exports = {
  pressButton,
  pressOption,
  openTab,
  fillField,
  waitForText,
  configureFakes,
  scrollToText,
  editCheckIn,
  enterPasscode,
  setAppVisibility,
};
