export async function captureSettings(app, capture) {
  await app.press('Settings');
  await capture('settings');
  await app.press('Try sample data');
  await app.press('Remove sample data');
  await capture('settings-remove-samples');
  await app.press('Cancel');
  await app.press('Open-source licences');
  await capture('licences');
}

export async function captureSamples(app, capture) {
  await app.press('Charts', 'tab');
  await capture('charts-empty');
  await app.press('Files', 'tab');
  await app.press('Try sample data');
  await app.getControl(/^Café sales, /).waitFor();
  await capture('home-samples');
  await app.press('Charts', 'tab');
  await app.page.waitForTimeout(2000);
  await capture('charts-samples');
  await app.press('Actions for Best sellers');
  await capture('charts-menu');
  await app.press('Close');
  await app.press(/^Monthly takings by branch, /);
  await app.getControl('View as table').waitFor();
  await capture('builder-saved-chart');
  await app.press('View as table');
  await capture('chart-table');
  await app.press('Back');
  await app.press('Full screen');
  await capture('chart-full-screen');
}
