import {render, screen} from '@testing-library/react-native';
import App from '../../App';
import {createSeededRandom} from '../../content/seededRandom';
import {createFakeAdBanner} from '../../dev/fakes/fakeAdBanner';
import {createFakeBilling} from '../../dev/fakes/fakeBilling';
import type {Services} from '../../src/services/types';
import {bundledBank} from '../bundledQuestions';
import {createMemoryStorage} from '../fakes/memoryStorage';

/** The clock follows Jest's fake timers. */
function createTestServices() {
  return {
    storage: createMemoryStorage(),
    questionBank: bundledBank,
    adBanner: createFakeAdBanner(),
    billing: createFakeBilling(createMemoryStorage().adState),
    sound: {playSound: jest.fn()},
    backupFiles: {saveFile: jest.fn(), pickFile: jest.fn()},
    locale: {getLanguage: () => 'en'} as Services['locale'],
    clock: {
      getCurrentDate: () => new Date(),
      getMonotonicTime: () => performance.now(),
    },
    random: createSeededRandom(1),
    generateId: () => crypto.randomUUID(),
  };
}

/** Renders the whole app. Pass an earlier call's services to restart on the same storage. */
export async function renderApp<Overrides extends Partial<Services>>(
  overrides?: Overrides,
) {
  const services = {...createTestServices(), ...overrides};
  render(<App services={services} />);
  await screen.findByTestId(/^(mode-standard|error-.+)$/);
  return services;
}

export function restartApp<Overrides extends Partial<Services>>(
  services: Overrides,
) {
  screen.unmount();
  return renderApp(services);
}
