import { useEffect, useState } from 'react';

import { AppRoot } from '../../src/AppRoot';
import { useIsAppRunning, type DevEnvironment } from './createDevEnvironment';
import { DevPanel } from './panel/DevPanel';

/** The app under the dev panel. The panel is left out when a script drives the page. */
export function DevRoot({ pendingEnvironment }: { pendingEnvironment: Promise<DevEnvironment> }) {
  const [environment, setEnvironment] = useState<DevEnvironment>();
  const isAppRunning = useIsAppRunning();

  useEffect(() => void pendingEnvironment.then(setEnvironment), [pendingEnvironment]);
  useEffect(() => {
    if (environment) globalThis.sunpaceDev = environment.controls;
  }, [environment]);

  if (!environment) return null;
  return (
    <>
      {isAppRunning && <AppRoot services={environment.services} />}
      {!environment.host.launchOptions && <DevPanel environment={environment} />}
    </>
  );
}
