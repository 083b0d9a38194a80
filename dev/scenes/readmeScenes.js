// The README's strip, docs/screens.png, joins these five states.
export async function captureReadme(app, capture) {
  await app.press('Try sample data');
  await app.press(/^Café sales, /);
  await app.getControl(/^Suggested /).waitFor();
  await capture('readme-1-dataset');
  await app.press('Back');
  await app.press('Charts', 'tab');
  await capture('readme-2-charts');
  await app.press(/^Monthly takings by branch, /);
  await app.press('Type', 'radio');
  await capture('readme-3-builder');
  await app.press('Back');
  await app.press('Tools', 'tab');
  await app.press('Live chart');
  await app.press(/^Index fund/);
  await app.getControl('Restart').waitFor();
  await capture('readme-4-prices');
  await app.press('Back');
  await app.press('Back');
  await app.press('Lottery analysis');
  await app.press(/^Lottery draws, /);
  await app.waitForText('Latest draw');
  await capture('readme-5-lottery');
}
