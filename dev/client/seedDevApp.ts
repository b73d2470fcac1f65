import type { DevServices } from './createDevServices';
import type { SeedOptions } from './launchOptions';
import { LOCATION_PRESETS } from './locationPresets';
import { capturePhotoFile } from './photoFileCamera';
import { seedApp } from './seedApp';

/** Seeds at the current position, or in London when there is none. */
export async function seedDevApp(dev: DevServices, options: SeedOptions): Promise<void> {
  const { services, host, clock } = dev;
  const releaseClock = clock.holdRealSpeed();
  try {
    await dev.devApi.setClock(clock.getTime(), 1);
    await seedApp(
      {
        services: { ...services, clock, fetch: host.services.fetch },
        coordinates: await services.location.getCoordinates().catch(() => LOCATION_PRESETS.london),
        createPhoto: () => capturePhotoFile(host, 'portrait'),
      },
      options,
    );
  } finally {
    releaseClock();
  }
}
