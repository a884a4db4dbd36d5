import { vi } from 'vitest';
import { serveOnLoopback, type MockReply } from './loopback';

export const completion = (message: object, finishReason = 'stop'): MockReply => ({
  body: { choices: [{ index: 0, finish_reason: finishReason, message: { role: 'assistant', ...message } }] },
});

export const hang = () => new Promise<MockReply>(() => undefined);

interface ModelRequest {
  path?: string;
  authorization?: string;
  body: { messages: { role: string; content: string }[] };
}

/** A chat-completions server. Its usual answers are numbered, so a test can tell a new run from a kept result. */
export async function startModelMock() {
  const numbered = (): MockReply => completion({ content: `清書 ${mock.requests.length}` });
  const server = await serveOnLoopback(({ url, headers }, body): MockReply | Promise<MockReply> => {
    mock.requests.push({ path: url, authorization: headers.authorization, body: JSON.parse(body) });
    return mock.answer();
  });
  const mock = {
    ...server,
    requests: [] as ModelRequest[],
    answer: numbered as () => MockReply | Promise<MockReply>,
    reset() {
      mock.requests = [];
      mock.answer = numbered;
    },
    received: (count: number): Promise<unknown> => vi.waitUntil(() => mock.requests.length >= count, 30_000),
    /** Holds every answer until the returned function is called. */
    hold() {
      let release = () => {};
      const released = new Promise<void>((resolve) => (release = resolve));
      mock.answer = () => released.then(numbered);
      return release;
    },
  };
  return mock;
}
