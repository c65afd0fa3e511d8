export const MOUNT_TEXT = {
  row: {
    title: "Mount",
    types: { fixed: "Fixed", yoke: "Yoke" },
    details: { fixed: "Panel or airframe", yoke: "Yoke or kneeboard" },
  },
  yokeDetected: "The device turns with the controls, so Mount is now Yoke.",
  undo: "Undo",
  useYoke: "Use Yoke",
  levelNow: "Level now",
  levelled: "Horizon levelled to this mount.",
  reset: "Attitude level reset.",
  /** `title` is on the flag. A tap on the flag shows `help`. */
  flags: {
    needsLevelling: {
      title: "NOT LEVELLED",
      help: "Put the device in its mount with the aircraft level, then level the horizon.",
    },
    checkLevel: {
      title: "CHECK LEVEL",
      help: "The horizon does not match your flight path. Fly straight and level at cruise speed, then level it.",
    },
    mountMoving: {
      title: "MOUNT MOVING",
      help: "The device turns with the controls, so the bank is wrong while you roll.",
    },
    checkBank: {
      title: "CHECK BANK",
      help: "On a yoke mount the bank is right only in balanced flight. Check it outside.",
    },
  },
  levellingHint: "Press and hold the horizon to level it",
  levellingRefusals: {
    demo: "Exit the demo to level the horizon.",
    noMotionData: "Not levelled: there is no attitude reading yet. Try again in a few seconds.",
    moving: "Not levelled: the device is moving. Hold steady and try again.",
    notGravity: "Not levelled: the sensors do not read steady gravity. Keep still and try again.",
    notUpright: "Not levelled: the picture is not upright. Turn the device and try again.",
    turning: "Not levelled: you are banked or turning. Fly straight, ball centred, and try again.",
    climbing: "Not levelled: you are climbing or descending. Hold your altitude and try again.",
    accelerating: "Not levelled: your speed is changing. Let it settle and try again.",
    unconfirmed: "Not levelled: GPS has not confirmed level flight. Try again in a few seconds.",
    rolling: "Not levelled: you are moving on the ground. Stop and try again.",
  },
} as const;
