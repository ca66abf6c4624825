// The samples are what released apps have stored. Add new ones beside them, and never change them.
import { openWidget } from '../../model/openWidget';
import { dashboardSchema, versionSchema } from '../../model/records';
import { contentOf } from '../../model/snapshot';
import { closeShelves, makeDevice } from './device';
import stored from './samples/device.json';
import { dashboard, version } from './samples/server.json';

afterEach(closeShelves);

function expectEveryWidget({ key, widgets }) {
  expect(key).toEqual({ root: 'G', scale: 'major' });
  expect(widgets.filter(openWidget)).toHaveLength(11);
  expect(widgets[1]).toMatchObject({
    caption: 'Verse',
    key: { root: 'Eb', scale: 'dorian' },
  });
}

test("a device's store of format 1 opens, with its queue", async () => {
  const device = makeDevice({ owner: 'owner' });
  device.disk = new Map(Object.entries(stored));
  device.online.set(false);
  const shelf = await device.open();
  expect(shelf.summaries.get()).toMatchObject([
    { title: 'Renamed offline', uploaded: true, queued: true },
  ]);
  expectEveryWidget(await shelf.read(version.dashboardId));
});

test("the server's dashboard and version of format 1 open", () => {
  expectEveryWidget(contentOf(dashboardSchema.parse(dashboard)));
  expectEveryWidget(contentOf(versionSchema.parse(version).snapshot));
});
