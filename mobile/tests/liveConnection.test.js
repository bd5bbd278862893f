import { createLiveConnection } from "@/api/liveConnection";
import { computeBackoffMs } from "@/utils/backoff";

let sockets;

class FakeSocket {
  static OPEN = 1;
  readyState = FakeSocket.OPEN;
  messages = [];
  close = jest.fn();
  send = (frame) => this.messages.push(JSON.parse(frame));

  constructor() {
    sockets.push(this);
  }
}

function openConnection() {
  const live = createLiveConnection({
    apiUrl: "http://localhost",
    getToken: () => "token",
    onMessage() {},
  });
  live.subscribe("account");
  live.connect();
  sockets[0].onopen();
}

beforeEach(() => {
  sockets = [];
  globalThis.WebSocket = FakeSocket;
  jest.useFakeTimers();
});

afterEach(() => jest.clearAllTimers());

test("a closed socket reconnects, authenticates and subscribes again", () => {
  openConnection();

  sockets[0].onclose({ code: 1006 });
  jest.advanceTimersByTime(500);
  sockets[1].onopen();

  expect(sockets[1].messages).toEqual([
    { type: "authenticate", token: "token" },
    { type: "subscribe", topic: "account" },
  ]);
});

test("a socket that does not answer the heartbeat is replaced", () => {
  openConnection();

  jest.advanceTimersByTime(41_000);

  expect([sockets[0].messages.at(-1), sockets.length]).toEqual([{ type: "ping" }, 2]);
});

test.each([
  [1, 0, 500],
  [1, 1, 1000],
  [4, 1, 8000],
  [20, 1, 60_000],
])("the backoff after failure %i with jitter %i is %i ms", (failureCount, jitter, expected) => {
  jest.spyOn(Math, "random").mockReturnValueOnce(jitter);

  expect(computeBackoffMs(failureCount, { baseMs: 1000, maxMs: 60_000 })).toBe(expected);
});
