import { buildFirm } from '../../support/firm';
import { spawnServer } from '../../support/process';

/** One real server and firm for a test file. `server` and `firm` are there once its tests begin. */
export function withServer(settings?) {
  const world: any = {};
  beforeAll(async () => {
    world.server = await spawnServer(settings);
    world.firm = await buildFirm(world.server);
  });
  afterAll(() => world.server.stop());
  return world;
}
