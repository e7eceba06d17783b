import { ThumbnailQueue } from "./ThumbnailQueue";

function createRecorder() {
  const queue = new ThumbnailQueue();
  const startedNames: string[] = [];
  const request = (name: string, signal = new AbortController().signal) =>
    queue.run(async () => void startedNames.push(name), signal);
  return { queue, startedNames, request };
}

test("waiting tasks run most recent first", async () => {
  const { startedNames, request } = createRecorder();
  await Promise.all(["a", "b", "c", "d", "e"].map((name) => request(name)));
  expect(startedNames).toEqual(["a", "b", "e", "d", "c"]);
});

test("a task that is aborted while it waits never runs", async () => {
  const { startedNames, request } = createRecorder();
  const abortController = new AbortController();
  const result = request("a", abortController.signal);
  abortController.abort();
  await expect(result).rejects.toThrow("aborted");
  expect(startedNames).toEqual([]);
});

test("failed tasks do not stop the queue", async () => {
  const { queue, startedNames, request } = createRecorder();
  const requestFailure = () => queue.run(() => Promise.reject(new Error("failed")), new AbortController().signal);
  await Promise.allSettled([requestFailure(), requestFailure(), request("a")]);
  expect(startedNames).toEqual(["a"]);
});
