import { createAlertPlayer, SOUND_ASSETS } from "@/device/alertPlayer";

function createFakeAudio() {
  const players = [];
  const audio = {
    setAudioModeAsync: jest.fn(() => Promise.resolve()),
    createAudioPlayer: jest.fn((source) => {
      players.push({ source, play: jest.fn(), release: jest.fn() });
      return players.at(-1);
    }),
  };
  return { audio, players, playAlertSound: createAlertPlayer(audio) };
}

test("plays in silent mode and ducks other audio", async () => {
  const { audio, playAlertSound } = createFakeAudio();
  await playAlertSound("warning");
  expect(audio.setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: "duckOthers",
  });
});

test.each(["warning", "caution"])("plays the bundled %s file", async (level) => {
  const { players, playAlertSound } = createFakeAudio();
  await playAlertSound(level);
  expect(players[0].source).toBe(SOUND_ASSETS[level]);
  expect(players[0].play).toHaveBeenCalledTimes(1);
});

test("releases each player at the next sound", async () => {
  const { players, playAlertSound } = createFakeAudio();
  await playAlertSound("caution");
  await playAlertSound("warning");
  expect(players.map(({ release }) => release.mock.calls.length)).toEqual([1, 0]);
});

test("plays again after a player could not be created", async () => {
  const { audio, players, playAlertSound } = createFakeAudio();
  audio.createAudioPlayer.mockImplementationOnce(() => {
    throw new Error("Injected failure");
  });
  await expect(playAlertSound("warning")).rejects.toThrow("Injected failure");
  await playAlertSound("warning");
  expect(players[0].play).toHaveBeenCalledTimes(1);
});
