import { createToastStore } from "@/store/toastStore";

const ERROR = { kind: "error", text: "Could not save" };

function createUndoMessage(text, fields = {}) {
  return { kind: "info", text, action: { label: "Undo", onPress: jest.fn() }, ...fields };
}

function showMessages(...messages) {
  const store = createToastStore();
  for (const message of messages) {
    store.getState().showToast(message);
  }
  return store;
}

test.each([
  ["an error", ERROR],
  ["an action that can wait", createUndoMessage("Yoke mount", { canWait: true })],
])("%s does not replace Undo", (_name, message) => {
  const store = showMessages(createUndoMessage("Levelled"), message);

  expect(store.getState().message.text).toBe("Levelled");
});

test("a queued message appears when Undo is dismissed", () => {
  const store = showMessages(createUndoMessage("Levelled"), ERROR);

  store.getState().dismissToast();

  expect(store.getState().message).toBe(ERROR);
});

test("a repeated message is queued once", () => {
  const store = showMessages(createUndoMessage("Levelled"), ERROR, ERROR);

  expect(store.getState().queue).toEqual([ERROR]);
});

test("the Undo of a later action replaces the earlier one", () => {
  const store = showMessages(createUndoMessage("Left"), createUndoMessage("Right"));

  expect(store.getState().message.text).toBe("Right");
});

test("a message that is shown leaves the queue", () => {
  const store = showMessages(createUndoMessage("Levelled"), { kind: "info", text: "Read" }, ERROR);
  store.getState().dismissToast();
  store.getState().showToast(ERROR);

  store.getState().dismissToast();

  expect(store.getState().message).toBeNull();
});
