// Safety assets: Nearest, filters, checks, editing and deleting.
import { plusDays } from '@campus-safety/domain';
import { expect, test } from './support/fixtures';
import {
  answerDialog,
  button,
  cardTitled,
  choose,
  expectErrors,
  field,
  pick,
  shown,
  shownExactly,
  titlesInOrder,
} from './support/steps';

const LABELS = ['Unplaced AED', 'Far AED', 'Near shower', 'Middle AED'];

async function addAssets(campus) {
  const assets = [];
  for (const [index, lat] of [null, 40.02, 40.001, 40.005].entries()) {
    const building = await campus.put('buildings', {
      name: `Hall ${index}`,
      code: `H${index}`,
      lat,
      lng: lat && -88,
    });
    const label = LABELS[index];
    const type = label.endsWith('AED') ? 'aed' : 'shower';
    assets.push(
      await campus.put('assets', { type, label, building_id: building.id, check_interval_days: 30 })
    );
  }
  return assets;
}

const nearest = page => page.getByRole('checkbox', { name: 'Nearest' });

test('acceptance check 8: Nearest orders the assets by distance', async ({
  deviceOf,
  server,
  campus,
}) => {
  await addAssets(campus);
  const page = await deviceOf(server.technician);
  await page.goto('/app/safety-assets');
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 40, longitude: -88 });
  const listed = expect.poll(() => titlesInOrder(page, LABELS));
  await listed.toEqual(LABELS);

  await nearest(page).click();
  await listed.toEqual(['Near shower', 'Middle AED', 'Far AED', 'Unplaced AED']);
  await expect(cardTitled(page, 'Near shower')).toContainText('110 m');
  await expect(cardTitled(page, 'Far AED')).toContainText('2.2 km');
  await expect(cardTitled(page, 'Unplaced AED')).toContainText('Distance unknown');

  await nearest(page).click();
  await page.context().setGeolocation({ latitude: 40.02, longitude: -88 });
  await nearest(page).click();
  await listed.toEqual(['Far AED', 'Middle AED', 'Near shower', 'Unplaced AED']);
});

test('a denied location hides Nearest and shows a note, and the filters work', async ({
  deviceOf,
  server,
  campus,
}) => {
  await addAssets(campus);
  const page = await deviceOf(server.technician);
  // Granting nothing denies every permission.
  await page.context().grantPermissions([]);
  await page.getByRole('tab', { name: 'Assets' }).click();
  await expect(shown(page, /allow location for this app/)).toBeVisible();
  await expect(nearest(page)).toBeHidden();

  const listed = expect.poll(() => titlesInOrder(page, LABELS));
  await choose(page, 'AED');
  await listed.toEqual(['Unplaced AED', 'Far AED', 'Middle AED']);
  await pick(page, 'All buildings', 'Hall 1');
  await listed.toEqual(['Far AED']);
});

test('a check clears Overdue, and "needs attention" offers a prefilled issue', async ({
  deviceOf,
  server,
  campus,
}) => {
  const [{ id, building_id }] = await addAssets(campus);
  const { today } = campus;
  await campus.put('assets', { id, last_checked: plusDays(today, -31) });
  const page = await deviceOf(server.technician);
  await page.goto(`/app/safety-asset/${id}`);
  await expect(shownExactly(page, 'Overdue')).toBeVisible();
  await expect(button(page, 'Delete asset')).toBeHidden();

  await button(page, 'Log a check').click();
  await choose(page, 'Needs attention');
  await field(page, 'Note').fill('Pads at 100% of their life & torn');
  await button(page, 'Save check').click();
  await answerDialog(page, 'Raise issue');
  await expect(field(page, 'Description')).toHaveValue('Pads at 100% of their life & torn');
  await expect(button(page, 'Linked asset, Unplaced AED')).toBeVisible();
  await button(page, 'Save issue').click();

  await expect(button(page, 'Log a check')).toBeVisible();
  await expect(shownExactly(page, 'Overdue')).toBeHidden();
  await expect
    .poll(() => campus.list('issues'))
    .toMatchObject([{ title: 'Unplaced AED needs attention', asset_id: id, building_id }]);
  expect(await campus.list('assets')).toContainEqual(
    expect.objectContaining({ id, status: 'needs_attention', last_checked: today })
  );
});

test('a technician adds, edits and deletes an asset of their own', async ({
  deviceOf,
  server,
  campus,
}) => {
  await campus.addBuilding();
  const page = await deviceOf(server.technician);
  await page.goto('/app/safety-assets');
  await expect(shownExactly(page, 'No safety assets yet')).toBeVisible();
  await button(page, 'Add asset').last().click();
  await field(page, 'Label').fill('EXT-1');
  await field(page, 'Days between checks').fill('366');
  await button(page, 'Save asset').click();
  await expectErrors(page, ['Choose a type.', 'Choose a building.', 'from 1 to 365']);
  await choose(page, 'Extinguisher');
  await pick(page, 'Building', 'Science Hall');
  await field(page, 'Days between checks').fill('365');
  await button(page, 'Save asset').click();

  await expect(cardTitled(page, 'EXT-1')).toContainText('Check due');
  await cardTitled(page, 'EXT-1').click();
  await button(page, 'Edit asset').click();
  await field(page, 'Where to find it').fill('By the east door');
  await button(page, 'Save asset').click();
  await expect
    .poll(() => campus.list('assets'))
    .toMatchObject([{ location_note: 'By the east door', check_interval_days: 365 }]);

  await button(page, 'Delete asset').click();
  await answerDialog(page, 'Delete');
  await expect(shownExactly(page, 'No safety assets yet')).toBeVisible();
});
