import type {Backend} from './fakes/createFakeServices';
import {FakeDevice} from './fakes/FakeDevice';
import type {Switches} from './fakes/switches';
import type {Faults} from './server/FaultInjector';
import type {InMemoryServer} from './server/InMemoryServer';
import type {Owner} from './server/models';
import type {OwnerSeed} from './server/seeding';

/** A Wednesday afternoon, in local time. */
export const SCENARIO_START_TIME = new Date('2027-03-10T15:00:00');

/** The state of the in-memory server and the fakes at launch, in a screen test or a screenshot. */
export interface Scenario {
  owner?: OwnerSeed;
  otherOwners?: OwnerSeed[];
  /** Defaults to true. The owner's account exists in either case. */
  isSignedIn?: boolean;
  faults?: Faults;
  switches?: Partial<Switches>;
}

interface LoadedScenario {
  owner: Owner;
  device: FakeDevice;
  backend: Backend;
}

export function loadScenario(
  server: InMemoryServer,
  scenario: Scenario,
): LoadedScenario {
  const {otherOwners = [], isSignedIn = true, faults = {}, switches} = scenario;
  const owner = server.seedOwner(scenario.owner);
  otherOwners.forEach(seed => server.seedOwner(seed));
  server.setFaults(faults);
  const token = isSignedIn ? server.startSession(owner) : null;
  return {
    owner,
    device: new FakeDevice(switches),
    backend: server.createBackend(token),
  };
}
