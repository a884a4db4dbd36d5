import type { Services } from './services';

/** In-memory state, such as a queue, that lasts as long as one running app. Tests run many side by side. */
export function perApp<State>(create: (services: Services) => State): (services: Services) => State {
  const states = new WeakMap<Services, State>();
  return (services) => {
    const state = states.get(services) ?? create(services);
    states.set(services, state);
    return state;
  };
}
