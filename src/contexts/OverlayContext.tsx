import { createContext, use, useMemo, useState, type ReactNode } from 'react';

export interface Question {
  title: string;
  message?: string;
  /** The labels of the two answers. `cancel` is "Cancel" unless given. */
  confirm: string;
  cancel?: string;
  destructive?: boolean;
}

export interface OpenQuestion extends Question {
  answer(confirmed: boolean): void;
}

interface OverlayActions {
  ask(question: Question): Promise<boolean>;
  /** Adds a surface (the app, or a sheet over it) until the returned function is called. */
  addSurface(id: string): () => void;
}

const ActionsContext = createContext<OverlayActions | null>(null);
const StateContext = createContext<{ question?: OpenQuestion; topSurface?: string }>({});

export function OverlayProvider({ children }: { children: ReactNode }) {
  const [questions, setQuestions] = useState<OpenQuestion[]>([]);
  const [surfaces, setSurfaces] = useState<string[]>([]);

  const actions = useMemo<OverlayActions>(
    () => ({
      ask: (question) =>
        new Promise((resolve) => {
          const answer = (confirmed: boolean) => {
            setQuestions((open) => open.filter((each) => each.answer !== answer));
            resolve(confirmed);
          };
          setQuestions((open) => [...open, { ...question, answer }]);
        }),
      addSurface(id) {
        setSurfaces((shown) => [...shown, id]);
        return () => setSurfaces((shown) => shown.filter((each) => each !== id));
      },
    }),
    [],
  );
  const state = useMemo(
    () => ({ question: questions[0], topSurface: surfaces.at(-1) }),
    [questions, surfaces],
  );

  return (
    <ActionsContext value={actions}>
      <StateContext value={state}>{children}</StateContext>
    </ActionsContext>
  );
}

export const useOverlayState = () => use(StateContext);

export function useOverlayActions() {
  const actions = use(ActionsContext);
  if (!actions) throw new Error('Questions and sheets need an <OverlayProvider>');
  return actions;
}
