import { Loaded, type LoadedProps } from './Loaded';
import { Screen } from './Screen';

/** For a form that draws its own screen. Once shown it stays, so that a failed read never drops what was typed. */
export function LoadedScreen<Data>({ title, ...loaded }: LoadedProps<Data> & { title: string }) {
  const { data } = loaded.query;
  if (data !== undefined) return loaded.children(data);
  return (
    <Screen title={title}>
      <Loaded {...loaded} />
    </Screen>
  );
}
